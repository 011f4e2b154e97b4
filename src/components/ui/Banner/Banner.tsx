import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../AppText/AppText';
import {Button} from '../Button/Button';
import {Icon} from '../Icon/Icon';
import {styles} from './styles';

interface BannerProps {
  /** `alert` is red, for whatever stops the alarm or failed. */
  variant?: 'alert' | 'notice';
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: {label: string; onPress: () => void};
}

export function Banner({
  variant = 'notice',
  icon,
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const isAlert = variant === 'alert';
  return (
    <View style={[styles.banner, styles[variant]]}>
      <Icon icon={icon} tone={isAlert ? 'primary' : 'accent'} />
      <View style={styles.content}>
        <View
          accessible
          role={isAlert ? 'alert' : undefined}
          aria-live="polite"
          style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {message ? (
            <AppText variant="caption" tone={isAlert ? 'primary' : 'secondary'}>
              {message}
            </AppText>
          ) : null}
        </View>
        {action && (
          <Button
            size="small"
            variant={isAlert ? 'primary' : 'secondary'}
            label={action.label}
            accessibilityHint={title}
            onPress={action.onPress}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}
