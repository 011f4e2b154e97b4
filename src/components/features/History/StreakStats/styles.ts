import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/metrics';
import {typography} from '../../../../theme/typography';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  stat: {
    flexGrow: 1,
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  figure: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.xxs},
  lock: {minHeight: typography.stat.style.lineHeight, justifyContent: 'center'},
});
