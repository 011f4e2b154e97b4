import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useAppSelector} from '../../hooks/store';
import type {ScreenProps} from '../../navigation/routes';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import type {SentCode} from './useCodeRequest';

export function SignIn({navigation}: ScreenProps<'SignIn'>): ReactElement {
  const isSignedIn = useAppSelector(state => state.account.user !== null);
  const isFocused = useIsFocused();
  const [emailInput, setEmailInput] = useState('');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  useEffect(() => {
    // While the alarm covers this screen, going back would close the alarm.
    if (isSignedIn && isFocused) {
      navigation.goBack();
    }
  }, [isSignedIn, isFocused, navigation]);

  return sentCode ? (
    <CodeStep
      sentCode={sentCode}
      onResent={setSentCode}
      onChangeEmail={() => setSentCode(null)}
      onBack={() => navigation.goBack()}
    />
  ) : (
    <EmailStep
      input={emailInput}
      onChangeInput={setEmailInput}
      onSent={setSentCode}
      onBack={() => navigation.goBack()}
    />
  );
}
