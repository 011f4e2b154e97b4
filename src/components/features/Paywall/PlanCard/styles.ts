import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii, spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  // The basis is the content, so a long price or large text wraps the cards into a column.
  card: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
});
