import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  moon: {position: 'absolute', alignSelf: 'center'},
  tallTitle: {marginBottom: spacing.xs},
  bottom: {marginTop: 'auto'},
});
