import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/metrics';

export const styles = StyleSheet.create({
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  message: {flexShrink: 1},
});
