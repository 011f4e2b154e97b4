import {StyleSheet} from 'react-native';
import {colors} from '../../../theme/colors';
import {radii, sizes, spacing} from '../../../theme/metrics';

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  small: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.md},
  regular: {minHeight: sizes.button, paddingHorizontal: spacing.lg},
  large: {minHeight: 68, paddingHorizontal: spacing.lg},
  primary: {backgroundColor: colors.primary},
  secondary: {borderWidth: 1, borderColor: colors.outline},
  accent: {backgroundColor: colors.accent},
  danger: {backgroundColor: colors.alert},
  text: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
  },
  label: {flexShrink: 1},
});
