import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';

export const styles = StyleSheet.create({
  // Keeps the message in the sky, above the shore.
  empty: {paddingBottom: '45%'},
  list: {paddingHorizontal: spacing.gutter},
  overview: {gap: spacing.md},
});
