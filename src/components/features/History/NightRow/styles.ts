import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii, spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  month: {paddingTop: spacing.md, paddingBottom: spacing.xs},
  card: {
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  cardTop: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  cardBottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  divided: {borderTopWidth: 1, borderTopColor: colors.border},
  text: {flex: 1, gap: 2},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  note: {flexDirection: 'row', alignItems: 'center', gap: spacing.xxs},
  shrinking: {flexShrink: 1},
});
