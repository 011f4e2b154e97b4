import Bed from 'lucide-react-native/icons/bed';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../../components/layout/ButtonRow/ButtonRow';
import {Button} from '../../components/ui/Button/Button';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useOpenBedCheck} from '../../hooks/useOpenBedCheck';
import type {HomeStatus} from '../../redux/selectors/home';
import {selectCheckInNight} from '../../redux/selectors/nights';
import {startTestRun} from '../../redux/thunks/alarm';

export function HomeAction({
  statusKind,
}: {
  statusKind: HomeStatus['kind'];
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openBedCheck = useOpenBedCheck();
  const canCheckIn = useAppSelector(selectCheckInNight) !== undefined;

  switch (statusKind) {
    case 'empty':
      return (
        <Button
          label={t('common.setBedtime')}
          onPress={() => navigation.navigate('ScheduleEditor', {})}
        />
      );
    case 'off':
      return (
        <Button
          label={t('home.off.action')}
          onPress={() => navigation.navigate('Schedules')}
        />
      );
    case 'ringing':
      return (
        <Button
          variant="accent"
          icon={Bed}
          label={t('common.getIntoBed')}
          onPress={openBedCheck}
        />
      );
    default:
      return (
        <ButtonRow>
          <Button
            variant="secondary"
            icon={canCheckIn ? undefined : Play}
            label={t(canCheckIn ? 'testRun.name' : 'testRun.start')}
            onPress={() => dispatch(startTestRun())}
          />
          {canCheckIn && (
            <Button
              variant="accent"
              label={t('home.goToBedNow')}
              onPress={openBedCheck}
            />
          )}
        </ButtonRow>
      );
  }
}
