import {Fragment, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {HomeRing} from '../../components/features/Home/HomeRing/HomeRing';
import {AppText} from '../../components/ui/AppText/AppText';
import {getMinutesUntil, splitMinutes} from '../../domain/instant';
import type {IsoInstant} from '../../domain/types';
import {useNow} from '../../hooks/useNow';

/** The ring fills over a waking day. */
const RING_MINUTES = 16 * 60;

interface CountdownProps {
  bedtime: IsoInstant;
  children: ReactNode;
}

/** The only part of an idle Home that renders every minute. */
export function Countdown({bedtime, children}: CountdownProps): ReactElement {
  const {t} = useTranslation();
  const remainingMinutes = getMinutesUntil(bedtime, useNow());
  const parts = splitMinutes(remainingMinutes);
  const spokenDuration = parts
    .map(({unit, count}) => t(`duration.spoken.${unit}`, {count}))
    .join(' ');
  return (
    <HomeRing
      progress={1 - remainingMinutes / RING_MINUTES}
      caption={t('home.bedtimeIn')}
      label={`${t('home.bedtimeIn')} ${spokenDuration}`}
      headline={
        <AppText variant="display">
          {parts.map(({unit, count}, index) => (
            <Fragment key={unit}>
              {count}
              <AppText variant="unit" tone="secondary">
                {t(`duration.symbol.${unit}`)}
                {index < parts.length - 1 && ' '}
              </AppText>
            </Fragment>
          ))}
        </AppText>
      }>
      {children}
    </HomeRing>
  );
}
