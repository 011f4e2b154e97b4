import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii, spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxs,
    rowGap: spacing.sm,
    marginBottom: spacing.xxs,
    marginHorizontal: -spacing.xs,
  },
  milestone: {flexGrow: 1, alignItems: 'center', gap: spacing.xs},
  lockBadge: {
    position: 'absolute',
    right: -spacing.xxs,
    bottom: -2,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
