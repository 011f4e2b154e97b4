import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {AppText} from '../../../ui/AppText/AppText';
import {styles} from './styles';

interface PlayerCaptionProps {
  heading?: string;
  text?: string;
}

/** It reserves its usual height, so the artwork does not move when the text changes. */
export function PlayerCaption({
  heading,
  text,
}: PlayerCaptionProps): ReactElement {
  return (
    <View style={styles.caption}>
      {heading ? (
        <AppText variant="heading" align="center">
          {heading}
        </AppText>
      ) : null}
      {text ? (
        <Animated.View key={text} entering={FadeIn.duration(700)}>
          <AppText tone="secondary" align="center">
            {text}
          </AppText>
        </Animated.View>
      ) : null}
    </View>
  );
}
