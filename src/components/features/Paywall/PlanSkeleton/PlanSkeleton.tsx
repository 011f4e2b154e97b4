import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {PLAN_IDS} from '../../../../domain/types';
import {colors} from '../../../../theme/colors';
import {AppText} from '../../../ui/AppText/AppText';
import {Card} from '../../../ui/Card/Card';
import {styles} from './styles';

/** Has the size of the loaded plans, button and terms, so that nothing moves when they arrive. */
export function PlanSkeleton({label}: {label: string}): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.stack}>
      <View style={styles.cards}>
        {PLAN_IDS.map(planId => (
          <Card key={planId} style={styles.card}>
            <View style={[styles.bar, styles.textBar]} />
            <View style={[styles.bar, styles.priceBar]} />
            <View style={[styles.bar, styles.textBar]} />
          </Card>
        ))}
      </View>
      <View style={styles.button}>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </View>
      <AppText variant="caption" tone="secondary" align="center">
        {label}
      </AppText>
    </View>
  );
}
