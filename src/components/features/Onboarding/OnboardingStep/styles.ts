import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii, spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  aboveHorizon: {paddingBottom: '18%'},
  dots: {flexDirection: 'row', gap: spacing.xs},
  dot: {
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  currentDot: {width: spacing.xl, backgroundColor: colors.accent},
});
