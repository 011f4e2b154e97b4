import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  ripple: {alignItems: 'center', justifyContent: 'center'},
  ring: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: radii.pill,
  },
});
