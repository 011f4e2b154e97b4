import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
