import {Dimensions, type TextStyle} from 'react-native';
import {typography} from '../../../src/theme/typography';

/**
 * Emulates the system text size, which react-native-web ignores.
 * Call it before the app's modules are evaluated: their styles copy these values.
 */
export function applyTextScale(textScale: number): void {
  for (const variant of Object.values(typography)) {
    const scale = Math.min(textScale, variant.maxFontSizeMultiplier);
    const style: TextStyle = variant.style;
    style.fontSize &&= style.fontSize * scale;
    style.lineHeight &&= style.lineHeight * scale;
  }

  function applyFontScale(): void {
    Dimensions.get('window').fontScale = textScale;
  }
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
