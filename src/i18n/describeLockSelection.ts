import type {TFunction} from 'i18next';
import type {LockSelection} from '../domain/types';

/** Returns "6 apps", "2 apps, 1 category" or "None". */
export function describeLockSelection(
  selection: LockSelection | null,
  t: TFunction,
): string {
  const {appCount = 0, categoryCount = 0} = selection ?? {};
  const parts = [
    appCount > 0 && t('lock.appCount', {count: appCount}),
    categoryCount > 0 && t('lock.categoryCount', {count: categoryCount}),
  ];
  return parts.filter(Boolean).join(', ') || t('lock.none');
}
