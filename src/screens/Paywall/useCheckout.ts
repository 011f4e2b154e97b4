import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import type {CheckoutFailureReason} from '../../domain/account';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useServices} from '../../hooks/useServices';
import {checkOut, type CheckoutAction} from '../../redux/thunks/purchase';

const SLOW_THRESHOLD_MS = 4000;

type CheckoutState =
  | {status: 'idle'}
  | {status: 'waiting' | 'slow'; action: CheckoutAction}
  | {status: 'failed'; reason: CheckoutFailureReason};

interface Checkout {
  state: CheckoutState;
  /** Opens sign-in first when needed, and continues after it. */
  start: (action: CheckoutAction) => void;
  /** Stops waiting or dismisses a failure. A late success still grants premium. */
  reset: () => void;
}

export function useCheckout(openSignIn: () => void): Checkout {
  const dispatch = useAppDispatch();
  const {clock} = useServices();
  const isSignedIn = useAppSelector(state => state.account.user !== null);
  const [state, setState] = useState<CheckoutState>({status: 'idle'});
  const actionAfterSignIn = useRef<CheckoutAction | null>(null);
  const currentAttempt = useRef<AbortController | null>(null);

  const runCheckout = useCallback(
    async (action: CheckoutAction): Promise<void> => {
      const attempt = new AbortController();
      currentAttempt.current = attempt;
      setState({status: 'waiting', action});
      const reason = await dispatch(checkOut(action, attempt.signal));
      if (!attempt.signal.aborted) {
        const hasFailed = reason !== null && reason !== 'cancelled';
        setState(hasFailed ? {status: 'failed', reason} : {status: 'idle'});
      }
    },
    [dispatch],
  );

  useFocusEffect(
    useCallback(() => {
      const action = actionAfterSignIn.current;
      actionAfterSignIn.current = null;
      if (action && isSignedIn) {
        void runCheckout(action);
      }
    }, [isSignedIn, runCheckout]),
  );

  useEffect(() => {
    if (state.status === 'waiting') {
      return clock.setTimer(
        () => setState({...state, status: 'slow'}),
        SLOW_THRESHOLD_MS,
      );
    }
  }, [clock, state]);

  useEffect(() => () => currentAttempt.current?.abort(), []);

  return {
    state,
    start(action) {
      if (isSignedIn) {
        void runCheckout(action);
      } else {
        actionAfterSignIn.current = action;
        openSignIn();
      }
    },
    reset() {
      currentAttempt.current?.abort();
      setState({status: 'idle'});
    },
  };
}
