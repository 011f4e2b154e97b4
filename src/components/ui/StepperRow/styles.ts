import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/metrics';

export const styles = StyleSheet.create({
  stepper: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  value: {flexShrink: 1, minWidth: 56},
});
