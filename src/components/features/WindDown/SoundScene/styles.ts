import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  fill: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  layer: {position: 'absolute'},
  slant: {transform: [{rotate: '8deg'}]},
  leftCloud: {top: '-12%', right: '15%', bottom: '76%', left: '-55%'},
  rightCloud: {top: '-4%', right: '-55%', bottom: '72%', left: '25%'},
  horizonGlow: {top: '48%', right: '-45%', bottom: '6%', left: '-45%'},
});
