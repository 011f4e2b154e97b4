import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../ui/Button/Button';
import {StatusMessage} from '../../ui/StatusMessage/StatusMessage';
import {Screen} from '../Screen/Screen';

export function ErrorScreen({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}>
      <StatusMessage
        icon={CloudMoon}
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </Screen>
  );
}
