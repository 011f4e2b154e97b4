import {StyleSheet} from 'react-native';
import {scenePalettes} from '../../../theme/colors';

export const styles = StyleSheet.create({
  fill: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  sky: {justifyContent: 'flex-end', overflow: 'hidden'},
  horizonGlow: {
    right: -110,
    bottom: -140,
    left: -110,
    height: 290,
  },
  shade: {backgroundColor: scenePalettes.night.sky[0]},
  stars: {position: 'absolute', top: 0, right: 0, left: 0},
});
