import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  pager: {flexDirection: 'row', alignItems: 'center'},
  week: {flexDirection: 'row'},
  fill: {flex: 1},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
