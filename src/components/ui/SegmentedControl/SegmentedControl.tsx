import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../AppText/AppText';
import {Touchable} from '../Touchable/Touchable';
import {styles} from './styles';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers; not drawn. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              variant="bodyStrong"
              tone={isSelected ? 'onPrimary' : 'primary'}
              align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
