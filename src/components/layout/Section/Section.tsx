import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {SectionLabel} from '../../ui/SectionLabel/SectionLabel';
import {styles} from './styles';

interface SectionProps {
  title?: string;
  children: ReactNode;
}

/** Keeps a label, its fields and their notes closer together than a screen's other children. */
export function Section({title, children}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      {children}
    </View>
  );
}
