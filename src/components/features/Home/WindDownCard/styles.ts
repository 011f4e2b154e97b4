import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    backgroundColor: colors.sceneCard,
  },
  texts: {flex: 1},
});
