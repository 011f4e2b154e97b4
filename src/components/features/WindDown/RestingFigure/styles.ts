import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  // Upright, the figure would seem to stand.
  figure: {transform: [{rotate: '-38deg'}]},
  layer: {position: 'absolute', inset: 0},
  ring: {borderWidth: 1, borderColor: colors.border, borderRadius: radii.pill},
  rings: {position: 'absolute'},
});
