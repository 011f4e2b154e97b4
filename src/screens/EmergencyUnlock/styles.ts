import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';

export const styles = StyleSheet.create({
  content: {paddingBottom: '22%'},
  countdown: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
