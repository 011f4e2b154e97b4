import {StyleSheet} from 'react-native';
import {colors} from '../../../theme/colors';
import {radii, sizes, spacing} from '../../../theme/metrics';

export const styles = StyleSheet.create({
  container: {flexShrink: 1, maxWidth: '100%', justifyContent: 'center'},
  touchTarget: {minHeight: sizes.touchTarget},
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  darkPill: {backgroundColor: colors.scrim},
  label: {flexShrink: 1},
});
