import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sizes} from '../../../theme/metrics';
import {AppText} from '../AppText/AppText';
import {Card} from '../Card/Card';
import {Icon} from '../Icon/Icon';
import {IconTile} from '../IconTile/IconTile';
import {styles} from './styles';

interface OptionCardProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  selected: boolean;
  /** Marks a premium option. The card stays pressable, to open the paywall. */
  locked?: boolean;
  onPress: () => void;
}

/** A radio named `title`, or "<title>, Premium" when locked. */
export function OptionCard({
  icon,
  title,
  subtitle,
  selected,
  locked,
  onPress,
}: OptionCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card
      role="radio"
      aria-label={locked ? `${title}, ${t('ui.premium')}` : title}
      aria-checked={selected}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {locked && <Icon icon={Lock} size={18} tone="secondary" />}
      {selected && !locked && (
        <View style={styles.check}>
          <Icon icon={Check} size={sizes.iconSmall} tone="onAccent" />
        </View>
      )}
    </Card>
  );
}
