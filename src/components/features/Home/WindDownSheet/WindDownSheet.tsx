import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FREE_WIND_DOWN} from '../../../../domain/entitlement';
import {WIND_DOWN_TYPES, type WindDownType} from '../../../../domain/types';
import {
  getWindDownMinutes,
  type WindDownSettings,
} from '../../../../domain/windDown/catalog';
import {BottomSheet} from '../../../modals/BottomSheet/BottomSheet';
import {Button} from '../../../ui/Button/Button';
import {OptionCard} from '../../../ui/OptionCard/OptionCard';
import {WIND_DOWN_ICONS} from '../../WindDown/windDownIcons';
import {WindDownChoices} from './WindDownChoices';

interface WindDownSheetProps {
  isOpen: boolean;
  title: string;
  selected: WindDownType;
  isPremium: boolean;
  settings: WindDownSettings;
  /** The sheet is meant to stay open afterwards, because it shows the choices for `type`. */
  onSelect: (type: WindDownType) => void;
  onChangeSettings: (changes: Partial<WindDownSettings>) => void;
  onUpgrade: () => void;
  onClose: () => void;
}

export function WindDownSheet({
  isOpen,
  title,
  selected,
  isPremium,
  settings,
  onSelect,
  onChangeSettings,
  onUpgrade,
  onClose,
}: WindDownSheetProps): ReactElement {
  const {t} = useTranslation();
  const footer = isPremium ? (
    <Button label={t('windDown.sheet.done')} onPress={onClose} />
  ) : (
    <Button
      variant="secondary"
      label={t('windDown.sheet.upgrade')}
      onPress={onUpgrade}
    />
  );

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      subtitle={t('windDown.sheet.subtitle')}
      footer={footer}
      onClose={onClose}>
      {WIND_DOWN_TYPES.map(type => {
        const isLocked = !isPremium && type !== FREE_WIND_DOWN;
        return (
          <Fragment key={type}>
            <OptionCard
              icon={WIND_DOWN_ICONS[type]}
              title={t(`windDown.name.${type}`)}
              subtitle={t(`windDown.sheet.summary.${type}`, {
                minutes: getWindDownMinutes(type, settings),
              })}
              selected={type === selected}
              locked={isLocked}
              onPress={isLocked ? onUpgrade : () => onSelect(type)}
            />
            {type === selected && (
              <WindDownChoices
                type={type}
                settings={settings}
                onChange={onChangeSettings}
              />
            )}
          </Fragment>
        );
      })}
    </BottomSheet>
  );
}
