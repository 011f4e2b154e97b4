import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';

export const styles = StyleSheet.create({
  alarm: {flexGrow: 1, alignItems: 'center', marginTop: -spacing.xs},
  chip: {alignItems: 'center', marginTop: spacing.sm},
});
