import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {sizes} from '../../../theme/metrics';
import {AppText} from '../AppText/AppText';
import {Icon} from '../Icon/Icon';
import {Moon} from '../Moon/Moon';
import {styles} from './styles';

interface StatusMessageProps {
  /** The moon is drawn when absent. */
  icon?: LucideIcon;
  title: string;
  message?: string;
  /** Actions, stacked at full width below the message. */
  children?: ReactNode;
}

/** An empty, success or failure state, centred in the space that its parent leaves. */
export function StatusMessage({
  icon,
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        {icon ? (
          <View style={styles.halo}>
            <View style={styles.disc}>
              <Icon icon={icon} size={sizes.iconLarge} tone="accent" />
            </View>
          </View>
        ) : (
          <Moon size={88} />
        )}
      </View>
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" align="center" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}
