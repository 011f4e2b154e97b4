import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {Header} from '../../components/layout/Header/Header';
import {Screen} from '../../components/layout/Screen/Screen';
import {Button} from '../../components/ui/Button/Button';
import {Scene} from '../../components/ui/Scene/Scene';
import {StatusMessage} from '../../components/ui/StatusMessage/StatusMessage';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {colors} from '../../theme/colors';
import {styles} from './styles';

interface CheckoutStatusProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Shows a spinner with this label. */
  progressLabel?: string;
  action: {label: string; onPress: () => void};
  onClose: () => void;
}

/** Replaces the plans, so that the outcome is in view at any text size and scroll position. */
export function CheckoutStatus({
  icon,
  title,
  message,
  progressLabel,
  action,
  onClose,
}: CheckoutStatusProps): ReactElement {
  useAnnouncement(title);

  return (
    <Screen
      background={<Scene horizon={0.84} darkness={1} />}
      header={<Header onClose={onClose} />}
      contentStyle={styles.status}
      footer={
        <Button {...action} variant={progressLabel ? 'secondary' : 'primary'} />
      }>
      <StatusMessage icon={icon} title={title} message={message}>
        {progressLabel ? (
          <ActivityIndicator
            accessible
            role="progressbar"
            aria-label={progressLabel}
            color={colors.accent}
          />
        ) : null}
      </StatusMessage>
    </Screen>
  );
}
