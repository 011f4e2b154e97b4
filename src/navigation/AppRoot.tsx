import type {ReactElement} from 'react';
import {useAppSelector} from '../hooks/store';
import {FormatterContext} from '../i18n/FormatterContext';
import {selectFormatter} from '../redux/selectors/device';
import {Launch} from '../screens/Launch/Launch';
import {StorageRecovery} from '../screens/StorageRecovery/StorageRecovery';
import {AppNavigator} from './AppNavigator';

/** Mounts the screens only after storage has been read, so no action precedes rehydration. */
export function AppRoot(): ReactElement {
  const storageStatus = useAppSelector(state => state.device.storageStatus);
  const formatter = useAppSelector(selectFormatter);
  if (storageStatus === 'loading') {
    return <Launch />;
  }
  if (storageStatus !== 'ready') {
    return <StorageRecovery failure={storageStatus} />;
  }
  return (
    <FormatterContext value={formatter}>
      <AppNavigator />
    </FormatterContext>
  );
}
