import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii, spacing} from '../../../../theme/metrics';

const DISC_SIZE = 60;

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center', gap: spacing.xs},
  control: {minWidth: 88, alignItems: 'center', gap: spacing.xxs},
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  accented: {
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
});
