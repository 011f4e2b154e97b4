import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/metrics';

export const MOON_SIZE = 44;

export const styles = StyleSheet.create({
  // The margin keeps the moon's glow inside the scroll view, which clips.
  moon: {
    alignItems: 'center',
    marginTop: spacing.xxl,
    marginBottom: spacing.xxs,
  },
  introduction: {gap: spacing.xs},
});
