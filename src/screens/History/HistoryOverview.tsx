import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MilestoneRow} from '../../components/features/History/MilestoneRow/MilestoneRow';
import {StreakStats} from '../../components/features/History/StreakStats/StreakStats';
import {TrendCard} from '../../components/features/History/TrendCard/TrendCard';
import {Banner} from '../../components/ui/Banner/Banner';
import {ON_TIME_LIMIT_MINUTES} from '../../domain/night';
import {useAppSelector} from '../../hooks/store';
import {selectIsPremium} from '../../redux/selectors/entitlement';
import {selectTrend} from '../../redux/selectors/history';
import {
  selectMilestones,
  selectProgressSummary,
} from '../../redux/selectors/progress';

export function HistoryOverview({
  onUnlock,
}: {
  onUnlock: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  const {currentStreak, bestStreak} = useAppSelector(selectProgressSummary);
  const milestones = useAppSelector(selectMilestones);
  const trend = useAppSelector(selectTrend);
  const hasTrend = trend.nights.length > 0;

  return (
    <>
      <StreakStats
        currentStreak={currentStreak}
        bestStreak={isPremium ? bestStreak : null}
        medianLateMinutes={trend.medianLateMinutes}
        onUnlock={onUnlock}
      />
      <MilestoneRow
        milestones={isPremium ? milestones : null}
        onUnlock={onUnlock}
      />
      {hasTrend && currentStreak === 0 && (
        <Banner
          icon={Sparkles}
          title={t('history.freshStart.title')}
          message={t('history.freshStart.message', {
            minutes: ON_TIME_LIMIT_MINUTES,
          })}
        />
      )}
      {hasTrend && <TrendCard trend={trend} />}
    </>
  );
}
