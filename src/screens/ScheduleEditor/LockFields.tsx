import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PermissionBanner} from '../../components/features/PermissionBanner/PermissionBanner';
import {Section} from '../../components/layout/Section/Section';
import {Footnote} from '../../components/ui/Footnote/Footnote';
import {ListGroup} from '../../components/ui/ListGroup/ListGroup';
import {ListRow} from '../../components/ui/ListRow/ListRow';
import {StepperRow} from '../../components/ui/StepperRow/StepperRow';
import {addWallMinutes} from '../../domain/localDate';
import {LOCK_MINUTES, type ScheduleDraft} from '../../domain/scheduleForm';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {describeLockSelection} from '../../i18n/describeLockSelection';
import {describeDuration} from '../../i18n/describeTime';
import {useFormatter} from '../../i18n/FormatterContext';
import {selectIsPremium} from '../../redux/selectors/entitlement';
import {selectCanLock} from '../../redux/selectors/lockAccess';
import {requestPermission} from '../../redux/thunks/permissions';

interface LockFieldsProps {
  draft: ScheduleDraft;
  onChange: (lockMinutes: number) => void;
  onChooseApps: () => void;
  onUpgrade: () => void;
}

export function LockFields({
  draft,
  onChange,
  onChooseApps,
  onUpgrade,
}: LockFieldsProps): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {formatWallTime} = useFormatter();
  const isPremium = useAppSelector(selectIsPremium);
  const status = useAppSelector(state => state.device.permissions.screenTime);
  const selection = useAppSelector(state => state.lockSelection);
  const canLock = useAppSelector(selectCanLock);

  if (status === 'unsupported') {
    return null;
  }
  if (!isPremium) {
    return (
      <ListGroup>
        <ListRow
          locked
          icon={LayoutGrid}
          title={t('lock.upsell')}
          onPress={onUpgrade}
        />
      </ListGroup>
    );
  }
  if (status === 'denied') {
    return (
      <PermissionBanner
        kind="screenTime"
        onRequest={kind => void dispatch(requestPermission(kind))}
      />
    );
  }
  const unlockTime = addWallMinutes(draft.time, draft.lockMinutes);
  return (
    <Section>
      <ListGroup>
        <StepperRow
          {...LOCK_MINUTES}
          icon={Lock}
          title={t('editor.lockDuration')}
          value={draft.lockMinutes}
          valueText={describeDuration(draft.lockMinutes, t)}
          onChange={onChange}
        />
        <ListRow
          icon={LayoutGrid}
          title={t('lock.title')}
          value={describeLockSelection(selection, t)}
          onPress={onChooseApps}
        />
      </ListGroup>
      <Footnote>
        {canLock
          ? t('editor.unlockTime', {time: formatWallTime(unlockTime)})
          : t('editor.noLock')}
      </Footnote>
    </Section>
  );
}
