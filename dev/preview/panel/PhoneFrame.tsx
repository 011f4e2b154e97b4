import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {formatOptions, type PreviewOptions, SCREEN_SIZES} from '../options';

/** The bezel and the page margin, above and below the screen. */
const VERTICAL_MARGIN = 72;
const MIN_SCALE = 0.6;

/** An iframe gives the app a window of the phone's size, for `Dimensions` and `Modal`. */
export function PhoneFrame({options}: {options: PreviewOptions}): ReactElement {
  const {width, height} = SCREEN_SIZES[options.size];
  const availableHeight = useWindowDimensions().height - VERTICAL_MARGIN;
  const scale = Math.min(1, Math.max(MIN_SCALE, availableHeight / height));
  return (
    <div
      className="phone-frame"
      data-size={options.size}
      style={{width: width * scale, height: height * scale}}>
      <iframe
        title="Phone"
        src={`phone.html${formatOptions(options)}`}
        allow="autoplay"
        style={{width, height, scale}}
      />
    </div>
  );
}
