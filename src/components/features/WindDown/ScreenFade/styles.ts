import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';

export const styles = StyleSheet.create({
  fill: {position: 'absolute', inset: 0},
  black: {backgroundColor: colors.black},
});
