import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PlayerCaption} from '../../components/features/WindDown/PlayerCaption/PlayerCaption';
import {useServices} from '../../hooks/useServices';
import type {SuspendedStatus} from '../../redux/slices/playback';

export function SuspensionCaption({
  status,
}: {
  status: SuspendedStatus;
}): ReactElement {
  const {t} = useTranslation();
  const {screenReader} = useServices();
  const title = t(`windDown.player.${status}.title`);
  const message = t(`windDown.player.${status}.message`);

  useEffect(() => {
    screenReader.announce(`${title}. ${message}`);
  }, [message, screenReader, title]);

  return <PlayerCaption heading={title} text={message} />;
}
