import {useState} from 'react';
import type {AccountFailure} from '../../domain/account';
import {SECOND_MS} from '../../domain/instant';
import {RESEND_COOLDOWN_SECONDS} from '../../domain/signIn';
import {useAppDispatch} from '../../hooks/store';
import {useServices} from '../../hooks/useServices';
import {requestSignInCode} from '../../redux/thunks/account';

export interface SentCode {
  email: string;
  resendAtMs: number;
}

interface CodeRequest {
  isSending: boolean;
  sendCode: (email: string) => Promise<void>;
}

export function useCodeRequest(
  onSent: (sentCode: SentCode) => void,
  onFailure: (failure: AccountFailure) => void,
): CodeRequest {
  const dispatch = useAppDispatch();
  const {clock} = useServices();
  const [isSending, setIsSending] = useState(false);

  async function sendCode(email: string): Promise<void> {
    setIsSending(true);
    const result = await dispatch(requestSignInCode(email));
    setIsSending(false);
    // `cooldown` means that a code went to this address moments ago, and it is still valid.
    if (!result.ok && result.reason !== 'cooldown') {
      onFailure(result);
      return;
    }
    const cooldownSeconds = result.ok
      ? RESEND_COOLDOWN_SECONDS
      : (result.retryAfterSeconds ?? 0);
    const resendAtMs = clock.now().getTime() + cooldownSeconds * SECOND_MS;
    onSent({email, resendAtMs});
  }

  return {isSending, sendCode};
}
