import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  value: {flexShrink: 1},
});
