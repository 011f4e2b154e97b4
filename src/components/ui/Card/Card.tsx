import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {Touchable} from '../Touchable/Touchable';
import {styles} from './styles';

interface CardProps extends ViewProps {
  /** Makes the whole card a button. */
  onPress?: () => void;
}

export function Card({onPress, style, ...viewProps}: CardProps): ReactElement {
  if (onPress) {
    return (
      <Touchable
        {...viewProps}
        onPress={onPress}
        style={[styles.card, style]}
      />
    );
  }
  return <View {...viewProps} style={[styles.card, style]} />;
}
