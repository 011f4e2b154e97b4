import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SignInLayout} from '../../components/features/SignIn/SignInLayout/SignInLayout';
import {AppText} from '../../components/ui/AppText/AppText';
import {Button} from '../../components/ui/Button/Button';
import {TextField} from '../../components/ui/TextField/TextField';
import {parseEmail} from '../../domain/signIn';
import {describeFailure} from './describeFailure';
import {useCodeRequest, type SentCode} from './useCodeRequest';

interface EmailStepProps {
  input: string;
  onChangeInput: (input: string) => void;
  onSent: (sentCode: SentCode) => void;
  onBack: () => void;
}

export function EmailStep({
  input,
  onChangeInput,
  onSent,
  onBack,
}: EmailStepProps): ReactElement {
  const {t} = useTranslation();
  const [error, setError] = useState<string | null>(null);
  const {isSending, sendCode} = useCodeRequest(onSent, failure =>
    setError(describeFailure(failure, t)),
  );

  function submitEmail(): void {
    const email = parseEmail(input);
    if (email === null) {
      setError(t('signIn.errors.invalidEmail'));
    } else if (!isSending) {
      setError(null);
      void sendCode(email);
    }
  }

  return (
    <SignInLayout
      title={t('signIn.email.title')}
      message={t('signIn.email.message')}
      onBack={onBack}
      action={
        <Button
          label={t('signIn.email.submit')}
          loading={isSending}
          onPress={submitEmail}
        />
      }>
      <TextField
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        value={input}
        error={error}
        onChangeText={text => {
          setError(null);
          onChangeInput(text);
        }}
        onSubmitEditing={submitEmail}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
      />
      <AppText variant="caption" tone="secondary" align="center">
        {t('signIn.email.note')}
      </AppText>
    </SignInLayout>
  );
}
