import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../theme/metrics';

export const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  // The sides share the free width, so the title is centred between slots of equal width.
  side: {flexGrow: 1, flexDirection: 'row'},
  slot: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  left: {flexShrink: 1},
  right: {justifyContent: 'flex-end'},
  title: {flexShrink: 1},
});
