import {StyleSheet} from 'react-native';
import {colors} from '../../../src/theme/colors';
import {spacing} from '../../../src/theme/metrics';
import {typography} from '../../../src/theme/typography';

export const styles = StyleSheet.create({
  // Centred, because Bed Check covers everything outside its outline.
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  readout: {
    ...typography.captionStrong.style,
    backgroundColor: colors.backdrop,
    color: colors.text,
    fontVariant: ['tabular-nums'],
    padding: spacing.xs,
    textAlign: 'center',
  },
});
