import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii, sizes, spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  field: {marginTop: spacing.xxs},
  cells: {flexDirection: 'row', gap: spacing.xs},
  cell: {
    flex: 1,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  activeCell: {borderColor: colors.accent, backgroundColor: colors.accentTint},
  invalidCell: {borderColor: colors.textError},
  caret: {
    width: 2,
    height: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    opacity: 0.02,
  },
});
