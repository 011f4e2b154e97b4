import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Header} from '../../../layout/Header/Header';
import {Screen} from '../../../layout/Screen/Screen';
import {AppText} from '../../../ui/AppText/AppText';
import {Moon} from '../../../ui/Moon/Moon';
import {MOON_SIZE, styles} from './styles';

/** Below this height the moon would push the field under the keyboard. */
const MIN_HEIGHT_FOR_MOON = 800;

interface SignInLayoutProps {
  title: string;
  message: string;
  onBack: () => void;
  action: ReactNode;
  children: ReactNode;
}

export function SignInLayout({
  title,
  message,
  onBack,
  action,
  children,
}: SignInLayoutProps): ReactElement {
  const {height, fontScale} = useWindowDimensions();
  return (
    <Screen header={<Header onBack={onBack} />} footer={action}>
      {height / fontScale >= MIN_HEIGHT_FOR_MOON && (
        <View style={styles.moon}>
          <Moon size={MOON_SIZE} />
        </View>
      )}
      <View style={styles.introduction}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText tone="secondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}
