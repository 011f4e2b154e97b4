import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HistoryUpsell} from '../../components/features/History/HistoryUpsell/HistoryUpsell';
import {MonthCalendar} from '../../components/features/History/MonthCalendar/MonthCalendar';
import {NightRow} from '../../components/features/History/NightRow/NightRow';
import {Header} from '../../components/layout/Header/Header';
import {Screen} from '../../components/layout/Screen/Screen';
import {Scene} from '../../components/ui/Scene/Scene';
import {SegmentedControl} from '../../components/ui/SegmentedControl/SegmentedControl';
import {StatusMessage} from '../../components/ui/StatusMessage/StatusMessage';
import {getMonthStart} from '../../domain/monthGrid';
import type {Night} from '../../domain/types';
import {useAppSelector} from '../../hooks/store';
import type {ScreenProps} from '../../navigation/routes';
import {selectVisibleHistory} from '../../redux/selectors/history';
import {spacing} from '../../theme/metrics';
import {HistoryOverview} from './HistoryOverview';
import {styles} from './styles';

const VIEW_MODES = ['nights', 'calendar'] as const;
const INITIAL_ROW_COUNT = 10;
/** In screen heights, centred on the viewport. */
const RENDER_WINDOW_SIZE = 5;

function isSameMonth(night: Night, other: Night | undefined): boolean {
  return (
    other !== undefined &&
    getMonthStart(night.date) === getMonthStart(other.date)
  );
}

export function History({navigation}: ScreenProps<'History'>): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const history = useAppSelector(selectVisibleHistory);
  const [viewMode, setViewMode] =
    useState<(typeof VIEW_MODES)[number]>('nights');
  const {nights, hiddenCount} = history;
  const header = (
    <Header title={t('history.title')} onBack={() => navigation.goBack()} />
  );

  function openPaywall(): void {
    navigation.navigate('Paywall');
  }

  if (nights.length === 0) {
    return (
      <Screen
        header={header}
        background={<Scene horizon={0.82} darkness={0.5} />}
        contentStyle={styles.empty}>
        <StatusMessage
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} scrollable={false}>
      <FlatList
        data={viewMode === 'nights' ? nights : []}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        indicatorStyle="white"
        contentContainerStyle={[
          styles.list,
          {paddingBottom: insets.bottom + spacing.md},
        ]}
        renderItem={({item: night, index}) => (
          <NightRow
            night={night}
            isFirstOfMonth={!isSameMonth(night, nights[index - 1])}
            isLastOfMonth={!isSameMonth(night, nights[index + 1])}
          />
        )}
        ListHeaderComponent={
          <View style={styles.overview}>
            <HistoryOverview onUnlock={openPaywall} />
            <SegmentedControl
              label={t('history.viewMode.label')}
              options={VIEW_MODES.map(value => ({
                value,
                label: t(`history.viewMode.${value}`),
              }))}
              value={viewMode}
              onChange={setViewMode}
            />
            {viewMode === 'calendar' && <MonthCalendar history={history} />}
          </View>
        }
        ListFooterComponent={
          hiddenCount > 0 ? (
            <HistoryUpsell hiddenCount={hiddenCount} onUnlock={openPaywall} />
          ) : null
        }
      />
    </Screen>
  );
}
