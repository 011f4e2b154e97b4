import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../AppText/AppText';
import {Icon} from '../Icon/Icon';
import {RowLayout, type RowContent} from '../RowLayout/RowLayout';
import {Touchable} from '../Touchable/Touchable';
import {styles} from './styles';

const ACCESSORY_SIZE = 18;

interface ListRowProps extends RowContent {
  value?: string;
  onPress?: () => void;
  /** Defaults to true for a pressable row that is not `danger`. */
  chevron?: boolean;
  danger?: boolean;
  /** Marks a premium feature. The row stays pressable, to open the paywall. */
  locked?: boolean;
  disabled?: boolean;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

/** Its accessible name is the title, value, subtitle and "Premium", joined by commas. */
export function ListRow({
  icon,
  title,
  subtitle,
  value,
  onPress,
  danger,
  chevron = Boolean(onPress) && !danger,
  locked,
  disabled,
  accessory,
}: ListRowProps): ReactElement {
  const {t} = useTranslation();
  const defaultAccessory = (locked || chevron) && (
    <Icon
      icon={locked ? Lock : ChevronRight}
      size={ACCESSORY_SIZE}
      tone="secondary"
    />
  );
  const layout = (
    <RowLayout
      icon={icon}
      title={title}
      subtitle={subtitle}
      danger={danger}
      detail={
        value ? (
          <AppText tone="secondary" style={styles.value}>
            {value}
          </AppText>
        ) : null
      }
      accessory={accessory ?? defaultAccessory}
    />
  );
  if (!onPress) {
    // Grouping would hide an interactive `accessory` from VoiceOver.
    return <View accessible={!accessory}>{layout}</View>;
  }
  const label = [title, value, subtitle, locked && t('ui.premium')]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress}>
      {layout}
    </Touchable>
  );
}
