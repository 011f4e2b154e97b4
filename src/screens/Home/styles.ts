import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';

export const styles = StyleSheet.create({
  content: {gap: spacing.xs, paddingTop: 0, paddingBottom: spacing.xxs},
  hero: {flexGrow: 1, alignItems: 'center', gap: spacing.xxs},
  emptyHero: {alignItems: 'stretch', paddingBottom: '45%'},
  banners: {gap: spacing.xs},
  // At the bottom of the hero, on the lake.
  note: {alignItems: 'center', marginTop: 'auto', marginBottom: spacing.xxs},
  lockStatus: {alignItems: 'center'},
});
