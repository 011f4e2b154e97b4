import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../ui/AppText/AppText';
import {Touchable} from '../../../ui/Touchable/Touchable';
import {styles} from './styles';

const DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks({
  onOpen,
}: {
  onOpen: (document: (typeof DOCUMENTS)[number]) => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.links}>
      {DOCUMENTS.map(document => (
        <Touchable
          key={document}
          role="link"
          onPress={() => onOpen(document)}
          style={styles.link}>
          <AppText variant="caption" tone="secondary" style={styles.label}>
            {t(`legal.${document}.title`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
