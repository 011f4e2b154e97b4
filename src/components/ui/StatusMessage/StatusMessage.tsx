import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {sizes} from '../../../theme/metrics';
import {useIsShortScreen} from '../../layout/useIsShortScreen';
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
  const isShort = useIsShortScreen();
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      <View style={[styles.artwork, isShort && styles.shortArtwork]}>
        {icon ? (
          <View style={styles.halo}>
            <View style={[styles.disc, isShort && styles.shortDisc]}>
              <Icon icon={icon} size={sizes.iconLarge} tone="accent" />
            </View>
          </View>
        ) : (
          <Moon size={isShort ? 56 : 88} />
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
      {children ? (
        <View style={[styles.actions, isShort && styles.shortActions]}>
          {children}
        </View>
      ) : null}
    </View>
  );
}
