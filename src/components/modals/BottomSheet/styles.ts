import {StyleSheet} from 'react-native';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/metrics';

export const styles = StyleSheet.create({
  root: {flex: 1, justifyContent: 'flex-end'},
  backdrop: {position: 'absolute', inset: 0, backgroundColor: colors.backdrop},
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  // Overlaps the title, so that the drag target is larger than the handle.
  dragArea: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: 64,
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
  handle: {
    width: 40,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  titles: {
    alignSelf: 'center',
    maxWidth: 310,
    gap: spacing.xxs,
    marginBottom: spacing.xs,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
