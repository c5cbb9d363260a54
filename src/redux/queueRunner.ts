import {MINUTE_MS, SECOND_MS} from '../../domain/time';
import type {Unsubscribe} from '../services/device';
import {selectIsOnline} from './features/deviceSlice';
import {uploadQueuedPhoto} from './features/photos/photoQueue';
import {selectQueuedPhotos} from './features/photos/photoQueueSlice';
import {sendShareRevocation, syncRideEvents} from './features/ride/rideQueue';
import {
  selectHasUnfinishedRide,
  selectIsLockTrafficPending,
  selectQueuedEvents,
  selectStoppedShares,
} from './features/ride/selectors';
import {
  selectNextFeedback,
  sendQueuedFeedback,
} from './features/support/pendingFeedbackSlice';
import type {AppStore, AppThunk, RootState} from './store';

interface OfflineQueue<Item> {
  /** Undefined while the queue is empty or blocked. */
  selectNextItem(state: RootState): Item | undefined;
  /** Dequeues `item` after a definite response. */
  sendItem(item: Item): AppThunk<Promise<unknown>>;
  retryDelayMs: number;
}

/** Drains the ride event, share revocation, photo and feedback queues whenever the phone is online. */
export function runOfflineQueues(store: AppStore): Unsubscribe {
  const subscriptions = [
    runQueue(store, {
      selectNextItem: state => selectQueuedEvents(state)[0],
      sendItem: () => syncRideEvents(),
      retryDelayMs: 5 * SECOND_MS,
    }),
    runQueue(store, {
      selectNextItem: state =>
        selectStoppedShares(state).find(share => !share.isRevoked)?.id,
      sendItem: sendShareRevocation,
      retryDelayMs: 5 * SECOND_MS,
    }),
    runQueue(store, {
      // On a weak connection, an upload would take the bandwidth that a lock command needs.
      selectNextItem: state =>
        selectIsLockTrafficPending(state)
          ? undefined
          : selectQueuedPhotos(state)[0],
      sendItem: uploadQueuedPhoto,
      retryDelayMs: MINUTE_MS,
    }),
    runQueue(store, {
      // The server refuses feedback until the ride's end has synced.
      selectNextItem: state =>
        selectHasUnfinishedRide(state) ? undefined : selectNextFeedback(state),
      sendItem: sendQueuedFeedback,
      retryDelayMs: 15 * SECOND_MS,
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/** Sends one item at a time. An item that stays queued is retried after `retryDelayMs`, or on reconnecting. */
function runQueue<Item>(
  store: AppStore,
  {selectNextItem, sendItem, retryDelayMs}: OfflineQueue<Item>,
): Unsubscribe {
  let attemptedItem: Item | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isSending = false;
  let isStopped = false;

  async function sendNextItem() {
    const state = store.getState();
    const item = selectIsOnline(state) ? selectNextItem(state) : undefined;
    if (item === undefined) {
      attemptedItem = undefined;
      return;
    }
    if (isStopped || isSending || item === attemptedItem) {
      return;
    }
    clearTimeout(retryTimer);
    attemptedItem = item;
    isSending = true;
    await store
      .dispatch(sendItem(item))
      .catch(error => console.warn('Sending a queued item failed:', error));
    isSending = false;
    retryTimer = setTimeout(retryItem, retryDelayMs);
    sendNextItem();
  }

  function retryItem() {
    attemptedItem = undefined;
    sendNextItem();
  }

  const unsubscribe = store.subscribe(sendNextItem);
  sendNextItem();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
