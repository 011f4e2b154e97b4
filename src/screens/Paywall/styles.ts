import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';

export const styles = StyleSheet.create({
  stack: {gap: spacing.sm},
  // Lifts the message clear of the hills.
  status: {paddingBottom: 2 * spacing.xxl},
});
