import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../ui/AppText/AppText';
import {ProgressRing} from '../../../ui/ProgressRing/ProgressRing';
import {styles} from './styles';

const SIZE_RANGE = {min: 264, max: 310};
const HEIGHT_RATIO = 0.355;

interface HomeRingProps {
  /** Absent while no bedtime is approaching. */
  progress?: number;
  caption: string;
  /** The large figure or word. */
  headline: ReactNode;
  /** `caption` and `headline` as one sentence for screen readers. */
  label: string;
  /** A chip below the headline. */
  children: ReactNode;
}

export function getHomeRingSize(windowHeight: number): number {
  return Math.max(
    SIZE_RANGE.min,
    Math.min(SIZE_RANGE.max, windowHeight * HEIGHT_RATIO),
  );
}

export function HomeRing({
  progress = 0,
  caption,
  headline,
  label,
  children,
}: HomeRingProps): ReactElement {
  const {height} = useWindowDimensions();
  return (
    <ProgressRing hasKnob size={getHomeRingSize(height)} progress={progress}>
      <View accessible role="heading" aria-label={label} style={styles.texts}>
        <AppText variant="compact" tone="secondary" align="center">
          {caption}
        </AppText>
        {headline}
      </View>
      {children}
    </ProgressRing>
  );
}
