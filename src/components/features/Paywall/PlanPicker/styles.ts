import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  cards: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
