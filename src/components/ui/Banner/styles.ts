import {StyleSheet} from 'react-native';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/metrics';

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  alert: {borderColor: colors.alertBorder, backgroundColor: colors.alert},
  notice: {borderColor: colors.border, backgroundColor: colors.card},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  // The action wraps below the text when it would leave the text narrower than `flexBasis`.
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 160},
  action: {maxWidth: '100%'},
});
