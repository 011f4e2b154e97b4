import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';

export const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  camera: {overflow: 'hidden', backgroundColor: colors.card},
});
