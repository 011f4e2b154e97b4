import type {ReactElement, ReactNode, Ref} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../../theme/metrics';
import {Gradient} from '../../ui/Gradient/Gradient';
import {styles} from './styles';

interface ScreenProps {
  /** Drawn edge to edge behind everything. Defaults to the gradient. */
  background?: ReactNode;
  header?: ReactNode;
  /** Pinned above the home indicator or the keyboard. */
  footer?: ReactNode;
  /** False for a child that scrolls by itself, which then sets its own margins and bottom inset. */
  scrollable?: boolean;
  /** Extends the content container, which fills the height and spaces its children by 16. */
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  background = <Gradient />,
  header,
  footer,
  scrollable = true,
  contentStyle,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomPadding = {paddingBottom: insets.bottom + spacing.sm};
  return (
    <View style={styles.screen}>
      {background}
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
          The offset cancels the bottom inset, which the keyboard covers. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, {paddingTop: insets.top}]}>
        {header}
        {scrollable ? (
          <ScrollView
            ref={scrollRef}
            alwaysBounceVertical={false}
            indicatorStyle="white"
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[
              styles.content,
              !footer && bottomPadding,
              contentStyle,
            ]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, bottomPadding]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
