import {StyleSheet} from 'react-native';
import {opacities} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  cell: {alignItems: 'center', gap: 2},
  lock: {justifyContent: 'center', opacity: opacities.disabled},
});
