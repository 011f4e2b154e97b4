import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen/Screen';
import {ConfirmSheet} from '../../components/modals/ConfirmSheet/ConfirmSheet';
import {Button} from '../../components/ui/Button/Button';
import {StatusMessage} from '../../components/ui/StatusMessage/StatusMessage';
import {useAppDispatch} from '../../hooks/store';
import type {StorageFailure} from '../../redux/slices/device';
import {loadStoredData} from '../../redux/thunks/launch';

export function StorageRecovery({
  failure,
}: {
  failure: StorageFailure;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  const footer = (
    <>
      <Button
        label={t('common.retry')}
        onPress={() => void dispatch(loadStoredData())}
      />
      {failure === 'corrupt' && (
        <Button
          variant="secondary"
          label={t('storage.continue.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <StatusMessage
        icon={ArchiveRestore}
        title={t(`storage.${failure}.title`)}
        message={t(`storage.${failure}.message`)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('storage.continue.title')}
        message={t('storage.continue.message')}
        confirmLabel={t('common.continue')}
        onConfirm={() =>
          void dispatch(loadStoredData({quarantineCorruptRows: true}))
        }
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
