import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  onTime: {backgroundColor: colors.accent},
  late: {backgroundColor: colors.slate},
  missed: {borderWidth: 1, borderColor: colors.textError},
  skipped: {backgroundColor: colors.control},
  paused: {backgroundColor: colors.control},
  tonight: {
    borderWidth: 2,
    borderColor: colors.accent,
    boxShadow: `0 0 10px ${colors.accentBorder}`,
  },
  upcoming: {borderWidth: 1, borderColor: colors.outline},
  none: {},
  dot: {
    width: 5,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
});
