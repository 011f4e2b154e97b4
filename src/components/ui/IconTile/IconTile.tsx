import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../Icon/Icon';
import {styles} from './styles';

export function IconTile({icon}: {icon: LucideIcon}): ReactElement {
  return (
    <View style={styles.tile}>
      <Icon icon={icon} tone="accent" />
    </View>
  );
}
