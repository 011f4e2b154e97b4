import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({artwork: {alignItems: 'center'}});
