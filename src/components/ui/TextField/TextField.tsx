import {useState, type ReactElement} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {colors} from '../../../theme/colors';
import {typography} from '../../../theme/typography';
import {AppText} from '../AppText/AppText';
import {FieldError} from '../FieldError/FieldError';
import {styles} from './styles';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  error?: string | null;
}

export function TextField({
  label,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText
        aria-hidden
        variant="captionStrong"
        tone="secondary"
        style={styles.label}>
        {label}
      </AppText>
      <TextInput
        {...inputProps}
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={typography.body.maxFontSizeMultiplier}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}
