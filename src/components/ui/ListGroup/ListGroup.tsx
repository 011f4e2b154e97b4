import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {Card} from '../Card/Card';
import {styles} from './styles';

/** A card with a hairline between its direct children. */
export function ListGroup({children}: {children: ReactNode}): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}
