import {StyleSheet} from 'react-native';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/metrics';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  artwork: {alignItems: 'center', marginBottom: spacing.lg},
  halo: {
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.accentTint,
    borderRadius: radii.pill,
  },
  disc: {
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  text: {alignSelf: 'center', maxWidth: 300},
  actions: {gap: spacing.sm, marginTop: spacing.lg},
  shortContainer: {gap: spacing.xs, paddingVertical: 0},
  shortArtwork: {marginBottom: 0},
  shortDisc: {padding: spacing.sm},
  shortActions: {marginTop: spacing.xxs},
});
