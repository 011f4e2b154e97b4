import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/metrics';

export const styles = StyleSheet.create({
  label: {paddingHorizontal: spacing.xxs, letterSpacing: 0.3},
});
