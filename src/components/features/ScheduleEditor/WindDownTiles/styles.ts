import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii, spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  // Tiles wrap in pairs, so a narrow screen or large text gives two rows of two.
  pair: {flexGrow: 1, flexDirection: 'row', gap: spacing.xs},
  tile: {
    flexGrow: 1,
    minWidth: 73,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  selectedTile: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  lock: {position: 'absolute', top: spacing.xs, right: spacing.xs},
});
