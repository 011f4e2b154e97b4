import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PermissionKind} from '../../../domain/types';
import {Banner} from '../../ui/Banner/Banner';
import {PERMISSION_ICONS} from '../permissionIcons';

interface PermissionBannerProps {
  kind: PermissionKind;
  /** Draws the banner red. */
  blocksAlarm?: boolean;
  onRequest: (kind: PermissionKind) => void;
}

/** Says what a missing permission prevents, and offers to turn it on. */
export function PermissionBanner({
  kind,
  blocksAlarm,
  onRequest,
}: PermissionBannerProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      variant={blocksAlarm ? 'alert' : 'notice'}
      icon={blocksAlarm ? BellOff : PERMISSION_ICONS[kind]}
      title={t(`permission.${kind}.problem`)}
      message={t(`permission.${kind}.cause`)}
      action={{label: t('common.turnOn'), onPress: () => onRequest(kind)}}
    />
  );
}
