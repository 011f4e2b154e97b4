import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {WindDownType} from '../../../../domain/types';
import {AppText} from '../../../ui/AppText/AppText';
import {Card} from '../../../ui/Card/Card';
import {Icon} from '../../../ui/Icon/Icon';
import {IconTile} from '../../../ui/IconTile/IconTile';
import {WIND_DOWN_ICONS} from '../../WindDown/windDownIcons';
import {styles} from './styles';

interface WindDownCardProps {
  type: WindDownType;
  caption: string;
  summary: string;
  onPress: () => void;
}

export function WindDownCard({
  type,
  caption,
  summary,
  onPress,
}: WindDownCardProps): ReactElement {
  return (
    <Card
      aria-label={`${caption}: ${summary}`}
      onPress={onPress}
      style={styles.card}>
      <IconTile icon={WIND_DOWN_ICONS[type]} />
      <View style={styles.texts}>
        <AppText variant="caption" tone="secondary">
          {caption}
        </AppText>
        <AppText variant="label">{summary}</AppText>
      </View>
      <Icon icon={ChevronRight} size={18} tone="secondary" />
    </Card>
  );
}
