import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii, sizes} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center'},
  // Seven targets of 44 points overhang the gutters of a 320-point screen.
  target: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: '88%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
  selectedDay: {borderColor: colors.primary, backgroundColor: colors.primary},
});
