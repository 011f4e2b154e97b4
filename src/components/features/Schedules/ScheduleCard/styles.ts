import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});
