import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  list: {alignSelf: 'center', maxWidth: '100%', gap: spacing.sm},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flexShrink: 1},
});
