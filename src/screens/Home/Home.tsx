import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {WeekStrip} from '../../components/features/Home/WeekStrip/WeekStrip';
import {Screen} from '../../components/layout/Screen/Screen';
import {useAppSelector} from '../../hooks/store';
import type {ScreenProps} from '../../navigation/routes';
import {selectHomeStatus, selectWeek} from '../../redux/selectors/home';
import {HomeAction} from './HomeAction';
import {HomeBanners} from './HomeBanners';
import {HomeHeader} from './HomeHeader';
import {HomeHero} from './HomeHero';
import {HomePrompts} from './HomePrompts';
import {HomeScene} from './HomeScene';
import {LockStatus} from './LockStatus';
import {styles} from './styles';
import {TonightWindDown} from './TonightWindDown';

export function Home({navigation}: ScreenProps<'Home'>): ReactElement {
  const status = useAppSelector(selectHomeStatus);
  const week = useAppSelector(selectWeek);
  const [bannerHeight, setBannerHeight] = useState(0);
  const hasBedtime = status.kind !== 'empty' && status.kind !== 'off';

  return (
    <Screen
      background={<HomeScene status={status} bannerHeight={bannerHeight} />}
      header={<HomeHeader />}
      contentStyle={styles.content}
      footer={<HomeAction statusKind={status.kind} />}>
      <View
        onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}
        style={styles.banners}>
        <HomeBanners />
      </View>
      <View style={[styles.hero, !hasBedtime && styles.emptyHero]}>
        <HomeHero status={status} />
      </View>
      <LockStatus />
      {hasBedtime && (
        <>
          <TonightWindDown />
          <WeekStrip
            week={week}
            onPress={() => navigation.navigate('History')}
          />
        </>
      )}
      <HomePrompts />
    </Screen>
  );
}
