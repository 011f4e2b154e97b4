import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../ui/AppText/AppText';
import {Button} from '../../../ui/Button/Button';
import {Card} from '../../../ui/Card/Card';
import {Icon} from '../../../ui/Icon/Icon';
import {styles} from './styles';

const OBSCURED_ROW_OPACITIES = [0.9, 0.35];

interface HistoryUpsellProps {
  hiddenCount: number;
  onUnlock: () => void;
}

/** The obscured rows are shapes only: this component never receives a hidden night. */
export function HistoryUpsell({
  hiddenCount,
  onUnlock,
}: HistoryUpsellProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      {OBSCURED_ROW_OPACITIES.map(opacity => (
        <View key={opacity} aria-hidden style={[styles.row, {opacity}]}>
          <View style={styles.mark} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.dateLine]} />
            <View style={[styles.line, styles.detailLine]} />
          </View>
          <View style={[styles.line, styles.statusLine]} />
        </View>
      ))}
      <View style={styles.text}>
        <Icon icon={Lock} tone="accent" />
        <AppText role="heading" variant="heading" align="center">
          {t('history.upsell.title', {count: hiddenCount})}
        </AppText>
        <AppText variant="subtitle" tone="secondary" align="center">
          {t('history.upsell.message')}
        </AppText>
      </View>
      <Button label={t('history.upsell.action')} onPress={onUnlock} />
    </Card>
  );
}
