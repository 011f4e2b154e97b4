import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  // The iOS spinner keeps its intrinsic width, which is less than the sheet's.
  picker: {alignItems: 'center'},
});
