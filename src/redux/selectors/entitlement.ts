import {isPremiumAt} from '../../domain/entitlement';
import type {RootState} from '../types';

export function selectIsPremium(state: RootState): boolean {
  return isPremiumAt(state.account.entitlement, state.device.now);
}
