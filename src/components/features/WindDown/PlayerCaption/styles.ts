import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/metrics';

export const styles = StyleSheet.create({
  caption: {width: '100%', maxWidth: 330, minHeight: 120, gap: spacing.xxs},
});
