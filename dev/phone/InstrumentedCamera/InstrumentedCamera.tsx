import {useState, type ReactElement} from 'react';
import {Text, View} from 'react-native';
import {classifyPosture} from '../../../src/domain/bedCheck';
import type {PostureSample} from '../../../src/domain/types';
import {FaceCamera} from '../../../src/services/native/FaceCamera/FaceCamera';
import type {FaceCameraProps} from '../../../src/services/types';
import {styles} from './styles';

function describeSample(sample: PostureSample): string {
  const {gravity, face} = sample;
  return [
    classifyPosture(sample),
    `x ${gravity.x.toFixed(1)}  y ${gravity.y.toFixed(1)}  z ${gravity.z.toFixed(1)}`,
    face
      ? `pitch ${face.pitchAngle.toFixed(0)}  yaw ${face.yawAngle.toFixed(0)}  roll ${face.rollAngle.toFixed(0)}`
      : 'no angles',
  ].join('\n');
}

/**
 * Shows the verdict, gravity and head angles over the camera, to confirm their signs on a phone:
 * z is +9.8 with the screen facing down, and pitch is positive with the chin raised.
 */
export function InstrumentedCamera(props: FaceCameraProps): ReactElement {
  const [sample, setSample] = useState<PostureSample>();

  function handleSample(nextSample: PostureSample): void {
    setSample(nextSample);
    props.onSample(nextSample);
  }

  return (
    <>
      <FaceCamera {...props} onSample={handleSample} />
      <View style={styles.overlay}>
        <Text style={styles.readout}>
          {sample ? describeSample(sample) : 'no sample'}
        </Text>
      </View>
    </>
  );
}
