import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  artwork: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
