import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {gradients} from '../../../theme/colors';
import {spacing} from '../../../theme/metrics';
import {AppText} from '../../ui/AppText/AppText';
import {Gradient} from '../../ui/Gradient/Gradient';
import {styles} from './styles';

const ENTRY_OFFSET = 280;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;
const SLIDE_DURATION_MS = 360;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  /** Called on a downward drag, a press on the backdrop (named "Close") or the Android back button. */
  onClose: () => void;
  /** Drawn above the title. */
  artwork?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

function slideToRest(): number {
  'worklet';
  return withTiming(0, {
    duration: SLIDE_DURATION_MS,
    easing: Easing.out(Easing.cubic),
  });
}

export function SheetPanel({
  title,
  subtitle,
  onClose,
  artwork,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const position = useAnimatedStyle(() => ({
    transform: [{translateY: offset.value}],
  }));

  useEffect(() => {
    offset.value = slideToRest();
  }, [offset]);

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate(event => {
      offset.value = Math.max(0, event.translationY);
    })
    .onEnd(event => {
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onClose);
      } else {
        offset.value = slideToRest();
      }
    });

  return (
    // An Android modal is a separate window, outside the app's gesture root.
    <GestureHandlerRootView
      style={[styles.root, {paddingTop: insets.top + spacing.xl}]}>
      <Pressable
        role="button"
        aria-label={t('ui.close')}
        onPress={onClose}
        style={styles.backdrop}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          {paddingBottom: insets.bottom + spacing.xs},
          position,
        ]}>
        <Gradient stops={gradients.sheet} />
        <ScrollView
          alwaysBounceVertical={false}
          indicatorStyle="white"
          contentContainerStyle={styles.content}>
          {artwork}
          <View style={styles.titles}>
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="subtitle" tone="secondary" align="center">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.dragArea}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
      </Animated.View>
    </GestureHandlerRootView>
  );
}
