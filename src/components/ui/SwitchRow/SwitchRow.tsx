import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {RowLayout, type RowContent} from '../RowLayout/RowLayout';
import {Touchable} from '../Touchable/Touchable';
import {styles} from './styles';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, named by `title`. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...content
}: SwitchRowProps): ReactElement {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 180})},
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={value}
      accessibilityHint={content.subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}>
      <RowLayout
        {...content}
        accessory={
          <View style={[styles.track, value && styles.trackOn]}>
            <Animated.View
              style={[styles.thumb, value && styles.thumbOn, thumbPosition]}
            />
          </View>
        }
      />
    </Touchable>
  );
}
