import {StyleSheet} from 'react-native';
import {colors} from '../../../theme/colors';

export const styles = StyleSheet.create({
  group: {paddingVertical: 0},
  divided: {borderTopWidth: 1, borderTopColor: colors.border},
});
