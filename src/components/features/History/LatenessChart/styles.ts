import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii, spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  chart: {gap: spacing.sm},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  // The negative margin centres the row on its `bottom` offset.
  limit: {
    position: 'absolute',
    right: 0,
    left: 0,
    height: spacing.xl,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  limitLine: {flex: 1},
  columns: {
    flex: 1,
    flexDirection: 'row',
    marginLeft: -spacing.xxs,
    marginRight: spacing.xl,
  },
  column: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  bar: {
    width: '58%',
    maxWidth: 18,
    borderRadius: 4,
    backgroundColor: colors.accent,
  },
  lateBar: {backgroundColor: colors.slate},
  emptySlot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});
