import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';

export const styles = StyleSheet.create({
  links: {alignItems: 'center'},
  countdown: {paddingVertical: spacing.sm, fontVariant: ['tabular-nums']},
});
