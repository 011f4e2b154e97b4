import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../ui/AppText/AppText';
import {IconButton} from '../../ui/IconButton/IconButton';
import {styles} from './styles';

interface HeaderProps {
  title?: string;
  /** Shows a button named "Back". */
  onBack?: () => void;
  /** Shows a button named "Close". */
  onClose?: () => void;
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({
  title,
  onBack,
  onClose,
  left,
  right,
}: HeaderProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <View style={[styles.side, styles.left]}>
        <View style={styles.slot}>
          {onBack && (
            <IconButton
              icon={ChevronLeft}
              label={t('ui.back')}
              onPress={onBack}
            />
          )}
          {onClose && (
            <IconButton icon={X} label={t('ui.close')} onPress={onClose} />
          )}
          {left}
        </View>
      </View>
      {title ? (
        <AppText
          role="heading"
          variant="header"
          align="center"
          style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.right]}>
        <View style={styles.slot}>{right}</View>
      </View>
    </View>
  );
}
