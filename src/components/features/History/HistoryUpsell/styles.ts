import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii, spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  card: {gap: spacing.lg, marginTop: spacing.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xxs,
  },
  mark: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    backgroundColor: colors.accentBorder,
    boxShadow: `0 0 8px ${colors.accentBorder}`,
  },
  lines: {flex: 1, gap: spacing.xs},
  line: {
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    boxShadow: `0 0 6px ${colors.track}`,
  },
  dateLine: {width: '55%'},
  detailLine: {width: '85%'},
  statusLine: {width: 48},
  text: {alignItems: 'center', gap: spacing.xxs},
});
