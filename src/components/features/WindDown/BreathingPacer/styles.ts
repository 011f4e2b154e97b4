import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  pacer: {alignItems: 'center', justifyContent: 'center'},
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  petal: {position: 'absolute'},
});
