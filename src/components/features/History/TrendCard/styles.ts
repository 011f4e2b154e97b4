import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  card: {gap: spacing.md, paddingBottom: spacing.sm},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  summaryText: {flex: 1},
});
