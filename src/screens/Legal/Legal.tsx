import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Header} from '../../components/layout/Header/Header';
import {Screen} from '../../components/layout/Screen/Screen';
import {AppText} from '../../components/ui/AppText/AppText';
import {Card} from '../../components/ui/Card/Card';
import {useAppSelector} from '../../hooks/store';
import type {ScreenProps} from '../../navigation/routes';
import {selectIsLockSupported} from '../../redux/selectors/lockAccess';
import {styles} from './styles';

export function Legal({navigation, route}: ScreenProps<'Legal'>): ReactElement {
  const {t} = useTranslation();
  const isLockSupported = useAppSelector(selectIsLockSupported);
  const {title, summary, sections} = t(`legal.${route.params.document}`, {
    returnObjects: true,
  });
  const shownSections = Object.entries(sections).filter(
    ([key]) => key !== 'appLocking' || isLockSupported,
  );

  return (
    <Screen
      header={<Header title={title} onBack={() => navigation.goBack()} />}
      contentStyle={styles.content}>
      <Card>
        <AppText variant="lead">{summary}</AppText>
      </Card>
      {shownSections.map(([key, {heading, paragraphs}]) => (
        <View key={key} style={styles.section}>
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} tone="secondary">
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </Screen>
  );
}
