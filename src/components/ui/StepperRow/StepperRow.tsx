import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../AppText/AppText';
import {IconButton} from '../IconButton/IconButton';
import {RowLayout, type RowContent} from '../RowLayout/RowLayout';
import {styles} from './styles';

interface StepperRowProps extends RowContent {
  value: number;
  /** `value` with its unit, as shown. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

/** Its buttons are named "Decrease <title>" and "Increase <title>". */
export function StepperRow({
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  ...content
}: StepperRowProps): ReactElement {
  const {t} = useTranslation();
  const {title} = content;
  return (
    <RowLayout
      {...content}
      detail={
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={t('ui.decrease', {title})}
            valueText={valueText}
            disabled={value <= min}
            onPress={() => onChange(Math.max(min, value - step))}
          />
          <AppText variant="bodyStrong" align="center" style={styles.value}>
            {valueText}
          </AppText>
          <IconButton
            icon={Plus}
            label={t('ui.increase', {title})}
            valueText={valueText}
            disabled={value >= max}
            onPress={() => onChange(Math.min(max, value + step))}
          />
        </View>
      }
    />
  );
}
