import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii, spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  outerRing: {
    alignSelf: 'center',
    marginVertical: spacing.xs,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.accentTint,
    borderRadius: radii.pill,
  },
  innerRing: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radii.pill,
  },
});
