import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../theme/metrics';

export const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  content: {flex: 1},
  withSubtitle: {paddingTop: 2, paddingBottom: spacing.xxs},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  title: {flexShrink: 1, paddingVertical: 2},
});
