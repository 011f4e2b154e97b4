import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';

export const styles = StyleSheet.create({
  sky: {
    flexGrow: 5,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xl,
  },
  lake: {flexGrow: 2, justifyContent: 'flex-end', gap: spacing.xs},
  tagline: {maxWidth: 230, alignSelf: 'center'},
  disclaimer: {marginVertical: spacing.sm},
  bedtimeMessage: {marginBottom: spacing.md},
});
