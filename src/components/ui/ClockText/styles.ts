import {StyleSheet} from 'react-native';
import {typography} from '../../../theme/typography';

export const styles = StyleSheet.create({
  // Both platforms take a line's height from its first fragment.
  prefix: {lineHeight: typography.clock.style.lineHeight},
});
