import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CodeField} from '../../components/features/SignIn/CodeField/CodeField';
import {SignInLayout} from '../../components/features/SignIn/SignInLayout/SignInLayout';
import {AppText} from '../../components/ui/AppText/AppText';
import {Button} from '../../components/ui/Button/Button';
import {FieldError} from '../../components/ui/FieldError/FieldError';
import type {AccountFailure} from '../../domain/account';
import {SECOND_MS} from '../../domain/instant';
import {CODE_LENGTH, updateCode} from '../../domain/signIn';
import {useAppDispatch} from '../../hooks/store';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../hooks/useServices';
import {signIn} from '../../redux/thunks/account';
import {describeFailure} from './describeFailure';
import {styles} from './styles';
import {useCodeRequest, type SentCode} from './useCodeRequest';

interface CodeStepProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onChangeEmail: () => void;
  onBack: () => void;
}

export function CodeStep({
  sentCode: {email, resendAtMs},
  onResent,
  onChangeEmail,
  onBack,
}: CodeStepProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const now = useNow(SECOND_MS);
  const [code, setCode] = useState('');
  const [isVerifying, setIsVerifying] = useState(false);
  const [isResent, setIsResent] = useState(false);
  const [failure, setFailure] = useState<AccountFailure | null>(null);
  const {isSending, sendCode} = useCodeRequest(sentCode => {
    setCode('');
    setFailure(null);
    setIsResent(true);
    onResent(sentCode);
  }, setFailure);

  const cooldownSeconds = Math.ceil((resendAtMs - now.getTime()) / SECOND_MS);
  const isCoolingDown = cooldownSeconds > 0;
  const needsNewCode =
    failure?.reason === 'expiredCode' || failure?.reason === 'tooManyAttempts';

  async function verifyCode(completeCode: string): Promise<void> {
    setFailure(null);
    setIsVerifying(true);
    const result = await dispatch(signIn(email, completeCode));
    setIsVerifying(false);
    haptics.trigger(result.ok ? 'success' : 'error');
    if (!result.ok) {
      setFailure(result);
      // After a network failure the same code can be sent again.
      setCode(result.reason === 'unreachable' ? completeCode : '');
    }
  }

  function changeCode(text: string): void {
    const nextCode = updateCode(code, text);
    if (isVerifying || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (!needsNewCode) {
      setFailure(null);
    }
    if (nextCode.length === CODE_LENGTH) {
      void verifyCode(nextCode);
    }
  }

  const resendButton = (
    <Button
      variant={needsNewCode ? 'primary' : 'text'}
      size={needsNewCode ? 'regular' : 'small'}
      label={t('signIn.code.resend')}
      disabled={isCoolingDown || isVerifying}
      loading={isSending}
      onPress={() => void sendCode(email)}
    />
  );
  const submitButton = (
    <Button
      label={t('signIn.code.submit')}
      disabled={code.length < CODE_LENGTH}
      loading={isVerifying}
      onPress={() => void verifyCode(code)}
    />
  );

  return (
    <SignInLayout
      title={t('signIn.code.title')}
      message={t(isResent ? 'signIn.code.resent' : 'signIn.code.sent', {email})}
      onBack={onBack}
      action={needsNewCode ? resendButton : submitButton}>
      <CodeField
        label={t('signIn.code.label')}
        code={code}
        isInvalid={needsNewCode || failure?.reason === 'wrongCode'}
        onChangeText={changeCode}
      />
      <FieldError message={failure && describeFailure(failure, t)} />
      <View style={styles.links}>
        {isCoolingDown && (
          <AppText tone="secondary" align="center" style={styles.countdown}>
            {t('signIn.code.resendIn', {seconds: cooldownSeconds})}
          </AppText>
        )}
        {!isCoolingDown && !needsNewCode && resendButton}
        <Button
          variant="text"
          size="small"
          label={t('signIn.code.changeEmail')}
          disabled={isVerifying || isSending}
          onPress={onChangeEmail}
        />
      </View>
    </SignInLayout>
  );
}
