import {useCallback, useEffect, useState} from 'react';
import {useAppDispatch} from '../../hooks/store';
import {loadPlans, type PlansResult} from '../../redux/thunks/purchase';

export interface Plans {
  /** Null while loading. */
  result: PlansResult | null;
  reload: () => void;
}

export function usePlans(): Plans {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<PlansResult | null>(null);

  const reload = useCallback(() => {
    setResult(null);
    void dispatch(loadPlans()).then(setResult);
  }, [dispatch]);
  useEffect(reload, [reload]);

  return {result, reload};
}
