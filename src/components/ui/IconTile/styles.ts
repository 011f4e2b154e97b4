import {StyleSheet} from 'react-native';
import {colors} from '../../../theme/colors';
import {radii} from '../../../theme/metrics';

export const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
  },
});
