import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {sizes} from '../../../theme/metrics';
import {AppText} from '../AppText/AppText';
import {Icon} from '../Icon/Icon';
import {styles} from './styles';

/** Shows and announces `message`. Renders nothing without one. */
export function FieldError({
  message,
}: {
  message?: string | null;
}): ReactElement | null {
  useEffect(() => {
    // VoiceOver has no live regions.
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon icon={CircleAlert} size={sizes.iconSmall} tone="error" />
      <AppText variant="caption" tone="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}
