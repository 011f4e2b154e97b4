import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type {CheckoutFailureReason} from '../../domain/account';

const ICONS = {
  declined: CreditCard,
  invalidReceipt: CircleAlert,
  nothingToRestore: SearchX,
  receiptInUse: UserRound,
  signedOut: UserRound,
  storeUnavailable: Store,
  storeUnreachable: CloudOff,
  unreachable: CloudOff,
};

type FailureKey = keyof typeof ICONS;

function isFailureKey(reason: string): reason is FailureKey {
  return reason in ICONS;
}

/** Returns the icon and the key of the copy. A reason with no copy of its own reads as `unreachable`. */
export function getFailureAppearance(reason: CheckoutFailureReason): {
  key: FailureKey;
  icon: LucideIcon;
} {
  const key = isFailureKey(reason) ? reason : 'unreachable';
  return {key, icon: ICONS[key]};
}
