import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen/Screen';
import {StatusMessage} from '../../components/ui/StatusMessage/StatusMessage';
import {useTimeout} from '../../hooks/useTimeout';

const SLOW_READ_MS = 2000;

/** Continues the native launch screen while storage is read, and explains a slow read. */
export function Launch(): ReactElement {
  const {t} = useTranslation();
  const isSlow = useTimeout(SLOW_READ_MS);
  return (
    <Screen background={null}>
      {isSlow && (
        <StatusMessage
          title={t('storage.slow.title')}
          message={t('storage.slow.message')}
        />
      )}
    </Screen>
  );
}
