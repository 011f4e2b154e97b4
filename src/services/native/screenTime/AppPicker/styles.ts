import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  // The native view only presents the sheet, but it needs a size to appear.
  anchor: {position: 'absolute', width: 1, height: 1},
});
