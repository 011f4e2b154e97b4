import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  moon: {position: 'absolute', alignSelf: 'center'},
  bottom: {marginTop: 'auto'},
});
