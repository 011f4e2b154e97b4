import type {ReactElement} from 'react';
import type {TextTone} from '../../../theme/colors';
import {AppText} from '../AppText/AppText';
import {styles} from './styles';

interface FootnoteProps {
  tone?: TextTone;
  children: string;
}

/** Explains the field or list above it. */
export function Footnote({
  tone = 'secondary',
  children,
}: FootnoteProps): ReactElement {
  return (
    <AppText variant="caption" tone={tone} style={styles.footnote}>
      {children}
    </AppText>
  );
}
