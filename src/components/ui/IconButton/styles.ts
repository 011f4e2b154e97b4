import {StyleSheet} from 'react-native';
import {colors} from '../../../theme/colors';
import {radii, sizes} from '../../../theme/metrics';

export const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  regular: {width: sizes.touchTarget, height: sizes.touchTarget},
  large: {width: 60, height: 60},
  filled: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
