import {StyleSheet} from 'react-native';
import {opacities, sizes, spacing} from '../../theme/metrics';

/** The waterline of the night scene, as a fraction of the height. */
export const HORIZON = 0.82;

export const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {alignItems: 'center', gap: 0, paddingVertical: 0},
  spaceAbove: {flexGrow: 2},
  spaceBelow: {flexGrow: 3},
  dimmed: {opacity: opacities.disabled},
  text: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
  soundText: {paddingTop: spacing.xl},
  timeLeft: {fontVariant: ['tabular-nums']},
  goodNightContent: {paddingBottom: 2 * spacing.xxl},
  goodNightFooter: {minHeight: sizes.button, justifyContent: 'center'},
});
