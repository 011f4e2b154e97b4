import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.sceneCard,
  },
  day: {flex: 1, alignItems: 'center', gap: spacing.xxs},
});
