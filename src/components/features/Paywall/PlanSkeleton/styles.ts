import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme/colors';
import {radii, sizes, spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  stack: {gap: spacing.sm},
  cards: {flexDirection: 'row', gap: spacing.xs},
  card: {
    flex: 1,
    height: 109,
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  bar: {borderRadius: radii.pill, backgroundColor: colors.control},
  textBar: {width: '45%', height: spacing.sm},
  priceBar: {width: '70%', height: spacing.xl},
  button: {
    height: sizes.button,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
