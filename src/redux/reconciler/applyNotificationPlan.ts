import {nanoid} from '@reduxjs/toolkit';
import {selectNotificationPlan} from '../selectors/plans';
import type {AppThunk} from '../types';
import {
  getNotificationAlert,
  getNotificationKey,
  getNotificationText,
} from './describeNotification';

/**
 * An id is a content key and a random suffix. Android deletes a cancelled trigger
 * after the call resolves, so a notification that returns to the plan needs a new id.
 */
const ID_SEPARATOR = '#';
const ID_SUFFIX_LENGTH = 8;

function getKeyOfId(id: string): string {
  return id.slice(0, id.lastIndexOf(ID_SEPARATOR));
}

interface ApplyOptions {
  /** Re-arms pending notifications too: a listed id does not prove that an alarm is armed. */
  overwritesPending: boolean;
  /** Ids that were cancelled but that the system may still list. Updated in place. */
  cancelledIds: Set<string>;
}

/** Applies the difference between the plan and the system. Rejects after trying every notification. */
export const applyNotificationPlan =
  ({overwritesPending, cancelledIds}: ApplyOptions): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {notifier, clock, t}) => {
    const [listedIds, displayedIds] = await Promise.all([
      notifier.getPendingIds(),
      notifier.getDisplayedIds(),
    ]);
    const state = getState();
    const planByKey = new Map(
      selectNotificationPlan(state).map(notification => [
        getNotificationKey(notification, state),
        notification,
      ]),
    );
    const isUnplanned = (id: string): boolean =>
      !planByKey.has(getKeyOfId(id)) || cancelledIds.has(id);

    const pendingIdByKey = new Map(
      listedIds.filter(id => !isUnplanned(id)).map(id => [getKeyOfId(id), id]),
    );
    const idsToCancel = listedIds.filter(isUnplanned);
    const idsToDismiss = displayedIds.filter(isUnplanned);
    if (idsToCancel.length > 0) {
      await notifier.cancel(idsToCancel);
    }
    cancelledIds.clear();
    idsToCancel.forEach(id => cancelledIds.add(id));
    if (idsToDismiss.length > 0) {
      await notifier.dismiss(idsToDismiss);
    }

    const errors: unknown[] = [];
    for (const [key, notification] of planByKey) {
      const pendingId = pendingIdByKey.get(key);
      const triggerAt = new Date(notification.triggerAt);
      if (triggerAt > clock.now() && (!pendingId || overwritesPending)) {
        await notifier
          .schedule({
            id: pendingId ?? key + ID_SEPARATOR + nanoid(ID_SUFFIX_LENGTH),
            triggerAt,
            alert: getNotificationAlert(notification, state),
            ...getNotificationText(notification, state, t),
          })
          .catch((error: unknown) => errors.push(error));
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  };
