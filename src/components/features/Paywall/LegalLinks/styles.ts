import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  label: {textDecorationLine: 'underline'},
});
