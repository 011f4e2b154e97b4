import {getWallTime, toInstant} from '../domain/localDate';
import {useTimePicker} from './useTimePicker';

/** No time zone changes its offset on this date, so every wall time exists on it. */
const REFERENCE_DATE = '2025-01-15';

/** The system picker for a wall time, `HH:MM`. */
export function useBedtimePicker(
  time: string,
  onChange: (time: string) => void,
): ReturnType<typeof useTimePicker> {
  return useTimePicker({
    mode: 'time',
    value: toInstant(REFERENCE_DATE, time),
    onConfirm: value => onChange(getWallTime(value)),
  });
}
