import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getAvailableWindDown} from '../../../../domain/entitlement';
import {WIND_DOWN_TYPES, type WindDownType} from '../../../../domain/types';
import {AppText} from '../../../ui/AppText/AppText';
import {Icon} from '../../../ui/Icon/Icon';
import {Touchable} from '../../../ui/Touchable/Touchable';
import {WIND_DOWN_ICONS} from '../../WindDown/windDownIcons';
import {styles} from './styles';

const LOCK_ICON_SIZE = 12;

interface WindDownTilesProps {
  /** The stored choice, which a free user keeps for a renewal. */
  value: WindDownType;
  isPremium: boolean;
  onChange: (type: WindDownType) => void;
  onUpgrade: () => void;
}

export function WindDownTiles({
  value,
  isPremium,
  onChange,
  onUpgrade,
}: WindDownTilesProps): ReactElement {
  const {t} = useTranslation();

  function renderTile(type: WindDownType): ReactElement {
    const isSelected = type === getAvailableWindDown(value, isPremium);
    const isLocked = type !== getAvailableWindDown(type, isPremium);
    const name = t(`windDown.shortName.${type}`);
    return (
      <Touchable
        key={type}
        role="radio"
        aria-label={isLocked ? `${name}, ${t('ui.premium')}` : name}
        aria-checked={isSelected}
        onPress={isLocked ? onUpgrade : () => onChange(type)}
        style={[styles.tile, isSelected && styles.selectedTile]}>
        <Icon
          icon={WIND_DOWN_ICONS[type]}
          tone={isSelected ? 'accent' : 'primary'}
        />
        <AppText variant={isSelected ? 'captionStrong' : 'caption'}>
          {name}
        </AppText>
        {isLocked && (
          <View style={styles.lock}>
            <Icon icon={Lock} size={LOCK_ICON_SIZE} tone="secondary" />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" style={styles.row}>
      <View style={styles.pair}>
        {WIND_DOWN_TYPES.slice(0, 2).map(renderTile)}
      </View>
      <View style={styles.pair}>
        {WIND_DOWN_TYPES.slice(2).map(renderTile)}
      </View>
    </View>
  );
}
