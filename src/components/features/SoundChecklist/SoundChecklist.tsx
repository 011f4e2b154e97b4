import BellOff from 'lucide-react-native/icons/bell-off';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PhonePlatform} from '../../../domain/types';
import {ListGroup} from '../../ui/ListGroup/ListGroup';
import {ListRow} from '../../ui/ListRow/ListRow';

const CHECKS = {
  ios: [
    {name: 'silentMode', icon: BellOff},
    {name: 'focus', icon: MoonStar},
    {name: 'ringerVolume', icon: Volume2},
  ],
  android: [
    {name: 'alarmVolume', icon: Volume2},
    {name: 'doNotDisturb', icon: MoonStar},
  ],
} as const;

/** The system settings that silence the alarm and that an app cannot read. */
export function SoundChecklist({
  platform,
}: {
  platform: PhonePlatform;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <ListGroup>
      {CHECKS[platform].map(({name, icon}) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`readiness.check.${name}.title`)}
          subtitle={t(`readiness.check.${name}.message`)}
        />
      ))}
    </ListGroup>
  );
}
