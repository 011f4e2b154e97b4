import {useState, type ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import {CODE_LENGTH} from '../../../../domain/signIn';
import {AppText} from '../../../ui/AppText/AppText';
import {styles} from './styles';

interface CodeFieldProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One cell per digit, drawn under a single input so that paste and autofill work. */
export function CodeField({
  label,
  code,
  isInvalid,
  onChangeText,
}: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.cells}>
        {Array.from({length: CODE_LENGTH}, (_, index) => {
          const hasCaret = isFocused && index === code.length;
          return (
            <View
              key={index}
              style={[
                styles.cell,
                hasCaret && styles.activeCell,
                isInvalid && styles.invalidCell,
              ]}>
              {hasCaret ? (
                <View style={styles.caret} />
              ) : (
                <AppText variant="unit">{code[index]}</AppText>
              )}
            </View>
          );
        })}
      </View>
      {/* No `maxLength`: it would cut a code that is pasted with a space. */}
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        style={styles.input}
      />
    </View>
  );
}
