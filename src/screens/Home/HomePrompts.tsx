import type {ReactElement} from 'react';
import {MilestoneSheet} from '../../components/features/Home/MilestoneSheet/MilestoneSheet';
import {TestRunSheet} from '../../components/features/Home/TestRunSheet/TestRunSheet';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsActive} from '../../hooks/useIsActive';
import {useServices} from '../../hooks/useServices';
import {selectLatestRing} from '../../redux/selectors/alarm';

import {selectUncelebratedMilestone} from '../../redux/selectors/progress';
import {selectBlockingPermission} from '../../redux/selectors/readiness';
import {milestonesCelebrated} from '../../redux/slices/milestones';
import {testRunEnded} from '../../redux/slices/testRun';

/** The sheets that open by themselves, one at a time and never during an alarm or a wind-down. */
export function HomePrompts(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {platform} = useServices().deviceSettings;
  const isActive = useIsActive();
  const isNightUnderWay = useAppSelector(
    state =>
      selectLatestRing(state) !== null || state.playback.session !== null,
  );
  const testRun = useAppSelector(state => state.testRun);
  const isQuiet = useAppSelector(state => state.settings.quietMode);
  const blockingPermission = useAppSelector(selectBlockingPermission);
  const milestone = useAppSelector(selectUncelebratedMilestone);

  if (!isActive || isNightUnderWay) {
    return null;
  }
  if (testRun) {
    return (
      <TestRunSheet
        isAlarmOver={testRun.isAlarmOver}
        isQuiet={isQuiet}
        platform={platform}
        blockingPermission={blockingPermission}
        onOpenReadiness={() => {
          dispatch(testRunEnded());
          navigation.navigate('AlarmReadiness');
        }}
        onClose={() => dispatch(testRunEnded())}
      />
    );
  }
  return milestone ? (
    <MilestoneSheet
      kind={milestone}
      onClose={() => dispatch(milestonesCelebrated())}
    />
  ) : null;
}
