import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PostureVerdict} from '../../../../domain/bedCheck';
import {Chip} from '../../../ui/Chip/Chip';
import {styles} from './styles';

const VERDICTS_WITH_FACE = ['upright', 'facingDown', 'lying'];

/** The two conditions of the check, each ticked when it holds. */
export function PostureChips({
  verdict,
}: {
  verdict: PostureVerdict | null;
}): ReactElement {
  const {t} = useTranslation();
  const conditions = [
    {
      label: t('bedCheck.faceInView'),
      isMet: verdict !== null && VERDICTS_WITH_FACE.includes(verdict),
    },
    {label: t('bedCheck.lyingDown'), isMet: verdict === 'lying'},
  ];
  return (
    <View style={styles.chips}>
      {conditions.map(({label, isMet}) => (
        <Chip
          key={label}
          label={label}
          accessibilityLabel={t(isMet ? 'bedCheck.met' : 'bedCheck.unmet', {
            label,
          })}
          icon={isMet ? Check : CircleDashed}
          iconTone={isMet ? 'accent' : 'secondary'}
        />
      ))}
    </View>
  );
}
