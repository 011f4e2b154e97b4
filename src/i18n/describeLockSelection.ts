import type {TFunction} from 'i18next';
import type {LockSelection} from '../domain/types';

/** Returns "6 apps", "2 apps, 1 category" or "None". */
export function describeLockSelection(
  selection: LockSelection | null,
  t: TFunction,
): string {
  if (selection === null) {
    return t('lock.none');
  }
  const {appCount, categoryCount} = selection;
  const parts = [
    appCount > 0 && t('lock.appCount', {count: appCount}),
    categoryCount > 0 && t('lock.categoryCount', {count: categoryCount}),
  ];
  // A selection with neither holds only websites.
  return parts.filter(Boolean).join(', ') || t('lock.websites');
}
