import type {ReactElement} from 'react';
import {AppText} from '../AppText/AppText';
import {styles} from './styles';

export function SectionLabel({children}: {children: string}): ReactElement {
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      tone="secondary"
      style={styles.label}>
      {children}
    </AppText>
  );
}
