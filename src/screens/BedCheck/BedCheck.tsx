import {type ReactElement, useCallback, useState} from 'react';
import {useAppDispatch} from '../../hooks/store';
import {useCameraPermission} from '../../hooks/useCameraPermission';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useServices} from '../../hooks/useServices';
import type {ScreenProps} from '../../navigation/routes';
import {checkIn} from '../../redux/thunks/alarm';
import {requestPermission} from '../../redux/thunks/permissions';
import {CameraCheck} from './CameraCheck';
import {ManualCheck} from './ManualCheck';
import {useAlarmSilence} from './useAlarmSilence';

export function BedCheck({navigation}: ScreenProps<'BedCheck'>): ReactElement {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const permission = useCameraPermission();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);
  useAlarmSilence();
  useKeepAwake();

  const passCheck = useCallback(
    (method: 'camera' | 'manual') => {
      haptics.trigger('success');
      dispatch(checkIn(method));
    },
    [dispatch, haptics],
  );
  const markUnavailable = useCallback(() => setIsCameraUnavailable(true), []);

  function retryCamera(): void {
    setIsCameraUnavailable(false);
    setAttemptIndex(attemptIndex + 1);
  }

  const isDenied = permission !== undefined && permission !== 'granted';
  if (isDenied || isCameraUnavailable) {
    return (
      <ManualCheck
        reason={isDenied ? 'noPermission' : 'unavailable'}
        onConfirm={() => passCheck('manual')}
        onUseCamera={
          isDenied
            ? () => void dispatch(requestPermission('camera'))
            : retryCamera
        }
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <CameraCheck
      key={attemptIndex}
      hasPermission={permission === 'granted'}
      onPass={passCheck}
      onUnavailable={markUnavailable}
      onRetry={retryCamera}
      onBack={navigation.goBack}
    />
  );
}
