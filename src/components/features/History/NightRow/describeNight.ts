import type {TFunction} from 'i18next';
import type {Formatter} from '../../../../domain/formatter';
import {getNightOutcome} from '../../../../domain/night';
import type {IsoInstant, Night} from '../../../../domain/types';

interface NightDescription {
  date: string;
  status: string;
  details: string;
  /** Null without an emergency unlock. */
  unlockNote: string | null;
  accessibilityLabel: string;
}

/** Returns the text of a History row. Times are in the UTC offset that the night had. */
export function describeNight(
  night: Night,
  t: TFunction,
  formatter: Formatter,
): NightDescription {
  function formatTime(instant: IsoInstant): string {
    return formatter.formatTime(instant, night.utcOffsetMinutes);
  }

  const outcome = getNightOutcome(night);
  const isNeutral = outcome === 'skipped' || outcome === 'paused';
  const date = formatter.formatDate(night.date, 'long');
  const status =
    night.lateMinutes > 0 && night.inBedAt
      ? t('history.night.lateness', {minutes: night.lateMinutes})
      : t(`history.outcome.${outcome}`);
  const unlockNote =
    night.unlockedAt &&
    t('history.night.unlocked', {time: formatTime(night.unlockedAt)});

  const bedtime = formatTime(night.scheduledAt);
  let times: string = isNeutral
    ? t('history.night.neutral')
    : t('history.night.bedtime', {bedtime});
  let spokenTimes = times;
  const facts: string[] = [];
  if (night.inBedAt) {
    const inBed = formatTime(night.inBedAt);
    times = t('history.night.times', {bedtime, inBed});
    spokenTimes = t('history.night.spokenTimes', {bedtime, inBed});
    if (night.checkMethod !== 'none') {
      facts.push(t(`history.night.checkMethod.${night.checkMethod}`));
    }
    if (night.windDown) {
      facts.push(t(`windDown.shortName.${night.windDown}`));
    }
  }

  return {
    date,
    status,
    details: [times, ...facts].join(' · '),
    unlockNote,
    accessibilityLabel: [date, status, spokenTimes, ...facts, unlockNote]
      .filter(Boolean)
      .join(', '),
  };
}
