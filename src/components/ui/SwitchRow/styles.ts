import {StyleSheet} from 'react-native';
import {colors} from '../../../theme/colors';
import {radii} from '../../../theme/metrics';

export const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  trackOn: {backgroundColor: colors.accent},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  thumbOn: {backgroundColor: colors.onPrimary},
});
