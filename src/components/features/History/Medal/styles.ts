import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  medal: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  unearned: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    opacity: 0.7,
  },
});
