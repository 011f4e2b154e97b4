import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import {textTones, type TextTone} from '../../../theme/colors';
import {typography, type TextVariant} from '../../../theme/typography';

interface AppTextProps extends Omit<
  TextProps,
  'maxFontSizeMultiplier' | 'allowFontScaling'
> {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
}

/** All text in the app. Pass `role="heading"` for a heading. */
export function AppText({
  variant = 'body',
  tone = 'primary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={typography[variant].maxFontSizeMultiplier}
      style={[
        typography[variant].style,
        {color: textTones[tone], textAlign: align},
        style,
      ]}
    />
  );
}
