import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../AppText/AppText';
import {Icon} from '../Icon/Icon';
import {styles} from './styles';

export interface RowContent {
  icon?: LucideIcon;
  title: string;
  subtitle?: string;
}

interface RowLayoutProps extends RowContent {
  danger?: boolean;
  /** Follows the title, and wraps below it when both do not fit on one line. */
  detail?: ReactNode;
  /** Stays at the trailing edge. */
  accessory?: ReactNode;
}

/** The layout that `ListRow`, `SwitchRow` and `StepperRow` share. */
export function RowLayout({
  icon,
  title,
  subtitle,
  danger,
  detail,
  accessory,
}: RowLayoutProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} tone={danger ? 'error' : 'secondary'} />}
      <View style={[styles.content, Boolean(subtitle) && styles.withSubtitle]}>
        <View style={styles.titleLine}>
          <AppText tone={danger ? 'error' : 'primary'} style={styles.title}>
            {title}
          </AppText>
          {detail}
        </View>
        {subtitle ? (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {accessory}
    </View>
  );
}
