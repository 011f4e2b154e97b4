import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock-4';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {NightOutcome} from '../../../../domain/night';
import type {TextTone} from '../../../../theme/colors';
import {Icon} from '../../../ui/Icon/Icon';
import {styles} from './styles';

/** `none` is a date without a bedtime. */
type MarkKind = NightOutcome | 'tonight' | 'upcoming' | 'none';

const GLYPHS: Partial<Record<MarkKind, {icon: LucideIcon; tone: TextTone}>> = {
  onTime: {icon: Check, tone: 'onAccent'},
  late: {icon: Clock, tone: 'onAccent'},
  missed: {icon: X, tone: 'error'},
  skipped: {icon: Minus, tone: 'secondary'},
  paused: {icon: Pause, tone: 'secondary'},
};

interface OutcomeMarkProps {
  kind: MarkKind;
  size?: number;
}

/** Decorative: the parent names the outcome, with the copy under `history.outcome`. */
export function OutcomeMark({kind, size = 28}: OutcomeMarkProps): ReactElement {
  const glyph = GLYPHS[kind];
  return (
    <View
      aria-hidden
      style={[
        styles.mark,
        {width: size, height: size},
        styles[kind === 'unresolved' ? 'tonight' : kind],
      ]}>
      {glyph && (
        <Icon
          icon={glyph.icon}
          tone={glyph.tone}
          size={Math.round(size * 0.57)}
        />
      )}
      {kind === 'none' && <View style={styles.dot} />}
    </View>
  );
}
