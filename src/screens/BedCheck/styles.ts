import {StyleSheet} from 'react-native';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';

export const styles = StyleSheet.create({
  background: {...StyleSheet.absoluteFill, backgroundColor: colors.darkRoom},
  manualContent: {paddingBottom: '20%'},
  cameraContent: {justifyContent: 'space-between', gap: 0, paddingTop: 0},
  instructions: {alignItems: 'center', gap: spacing.sm},
  hintFirst: {flexDirection: 'column-reverse', gap: spacing.xxs},
  prompt: {maxWidth: 240},
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  privacyText: {flexShrink: 1},
});
