import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  glow: {position: 'absolute', pointerEvents: 'none'},
  fill: {inset: 0},
});
