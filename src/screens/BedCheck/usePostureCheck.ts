import {useCallback, useEffect, useState} from 'react';
import {
  advanceCheck,
  type CheckProgress,
  classifyPosture,
  INITIAL_PROGRESS,
  SAMPLE_TIMEOUT_MS,
} from '../../domain/bedCheck';
import type {PostureSample} from '../../domain/types';
import {useServices} from '../../hooks/useServices';

/** Accumulates camera samples. Calls `onUnavailable` when no usable sample arrives in time. */
export function usePostureCheck(
  isActive: boolean,
  onUnavailable: () => void,
): {progress: CheckProgress; addSample: (sample: PostureSample) => void} {
  const {clock} = useServices();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const hasUsableSample =
    progress.verdict !== null && progress.verdict !== 'gravityUnavailable';

  useEffect(() => {
    if (isActive && !hasUsableSample) {
      return clock.setTimer(onUnavailable, SAMPLE_TIMEOUT_MS);
    }
  }, [clock, hasUsableSample, isActive, onUnavailable]);

  const addSample = useCallback(
    (sample: PostureSample) => {
      const nowMs = clock.now().getTime();
      setProgress(previous =>
        advanceCheck(previous, classifyPosture(sample), nowMs),
      );
    },
    [clock],
  );
  return {progress, addSample};
}
