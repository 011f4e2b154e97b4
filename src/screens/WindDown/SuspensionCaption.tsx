import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PlayerCaption} from '../../components/features/WindDown/PlayerCaption/PlayerCaption';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {SuspendedStatus} from '../../redux/slices/playback';

export function SuspensionCaption({
  status,
}: {
  status: SuspendedStatus;
}): ReactElement {
  const {t} = useTranslation();
  const title = t(`windDown.player.${status}.title`);
  const message = t(`windDown.player.${status}.message`);

  useAnnouncement(`${title}. ${message}`);

  return <PlayerCaption heading={title} text={message} />;
}
