import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0},
  ring: {borderWidth: 1, borderColor: colors.border, borderRadius: radii.pill},
  rings: {position: 'absolute'},
});
