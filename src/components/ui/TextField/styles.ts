import {StyleSheet} from 'react-native';
import {colors} from '../../../theme/colors';
import {radii, sizes, spacing} from '../../../theme/metrics';
import {typography} from '../../../theme/typography';

export const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  label: {paddingHorizontal: spacing.xxs},
  // No `lineHeight`: it moves the text of a single-line iOS input off centre.
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.tile,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: typography.body.style.fontFamily,
    fontSize: typography.label.style.fontSize,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.textError},
});
