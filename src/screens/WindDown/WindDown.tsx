import {useEffect, type ReactElement} from 'react';
import {Screen} from '../../components/layout/Screen/Screen';
import {Scene} from '../../components/ui/Scene/Scene';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import type {ScreenProps} from '../../navigation/routes';
import {stepBackFromWindDown} from '../../redux/thunks/playback';
import {GoodNight} from './GoodNight';
import {Player} from './Player';
import {HORIZON} from './styles';

export function WindDown({navigation}: ScreenProps<'WindDown'>): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.playback.session?.status);
  const script = useAppSelector(state => state.playback.session?.script);

  // The route exists as long as the session does, so the back button acts on the session.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          dispatch(stepBackFromWindDown());
        }
      }),
    [dispatch, navigation],
  );

  if (!status || !script) {
    // The session was dismissed and the screen is animating out.
    return <Screen background={<Scene variant="night" horizon={HORIZON} />} />;
  }
  return status === 'finished' ? (
    <GoodNight />
  ) : (
    <Player script={script} status={status} />
  );
}
