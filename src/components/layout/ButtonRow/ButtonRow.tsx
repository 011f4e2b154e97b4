import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {styles} from './styles';

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({children}: {children: ReactNode}): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, button =>
        button ? <View style={styles.cell}>{button}</View> : null,
      )}
    </View>
  );
}
