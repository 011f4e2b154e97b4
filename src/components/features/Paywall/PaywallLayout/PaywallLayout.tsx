import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Header} from '../../../layout/Header/Header';
import {Screen} from '../../../layout/Screen/Screen';
import {AppText} from '../../../ui/AppText/AppText';
import {Moon} from '../../../ui/Moon/Moon';
import {Scene} from '../../../ui/Scene/Scene';
import {styles} from './styles';

const MIN_HEIGHT_FOR_TALL_HERO = 800;

// Points from the top inset; `titleOffset` is from the header. Content that may scroll gets
// the short hero, whose moon is inside the header, so that no text passes over it.
const HEROES = {
  tall: {
    moonSize: 60,
    moonTop: 70,
    horizon: 196,
    titleOffset: 176,
    darkness: 0,
  },
  short: {
    moonSize: 32,
    moonTop: 8,
    horizon: 84,
    titleOffset: 40,
    darkness: 0.5,
  },
};

interface PaywallLayoutProps {
  title: string;
  benefits: ReactNode;
  headerAction?: ReactNode;
  onClose: () => void;
  /** Placed at the bottom. */
  children: ReactNode;
}

export function PaywallLayout({
  title,
  benefits,
  headerAction,
  onClose,
  children,
}: PaywallLayoutProps): ReactElement {
  const {height, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTall = height / fontScale >= MIN_HEIGHT_FOR_TALL_HERO;
  const hero = isTall ? HEROES.tall : HEROES.short;

  return (
    <Screen
      background={
        <>
          <Scene
            horizon={(insets.top + hero.horizon) / height}
            darkness={hero.darkness}
          />
          <View style={[styles.moon, {top: insets.top + hero.moonTop}]}>
            <Moon size={hero.moonSize} />
          </View>
        </>
      }
      header={<Header onClose={onClose} right={headerAction} />}
      contentStyle={{paddingTop: hero.titleOffset}}>
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={isTall && styles.tallTitle}>
        {title}
      </AppText>
      {benefits}
      <View style={styles.bottom}>{children}</View>
    </Screen>
  );
}
