import Bed from 'lucide-react-native/icons/bed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Header} from '../../components/layout/Header/Header';
import {Screen} from '../../components/layout/Screen/Screen';
import {Button} from '../../components/ui/Button/Button';
import {Scene} from '../../components/ui/Scene/Scene';
import {StatusMessage} from '../../components/ui/StatusMessage/StatusMessage';
import {styles} from './styles';

interface ManualCheckProps {
  reason: 'noPermission' | 'unavailable';
  onConfirm: () => void;
  onUseCamera: () => void;
  onBack: () => void;
}

export function ManualCheck({
  reason,
  onConfirm,
  onUseCamera,
  onBack,
}: ManualCheckProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen
      background={<Scene variant="night" horizon={0.78} />}
      header={<Header title={t('bedCheck.title')} onBack={onBack} />}
      contentStyle={styles.manualContent}
      footer={
        <>
          <Button
            variant="accent"
            size="large"
            label={t('bedCheck.confirm')}
            onPress={onConfirm}
          />
          <Button
            variant="text"
            label={t(`bedCheck.${reason}.action`)}
            onPress={onUseCamera}
          />
        </>
      }>
      <StatusMessage
        icon={Bed}
        title={t('bedCheck.manualTitle')}
        message={t(`bedCheck.${reason}.message`)}
      />
    </Screen>
  );
}
