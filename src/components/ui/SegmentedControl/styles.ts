import {StyleSheet} from 'react-native';
import {colors} from '../../../theme/colors';
import {radii, sizes, spacing} from '../../../theme/metrics';

export const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card + 2,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card - 2,
  },
  selected: {backgroundColor: colors.primary},
});
