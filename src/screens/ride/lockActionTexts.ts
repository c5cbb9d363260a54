import type {RideAction} from '../../../domain/schemas/lock';

export const LOCK_ACTION_TEXTS: Record<
  RideAction,
  {verb: string; progress: string}
> = {
  unlock: {verb: 'Unlock', progress: 'Unlocking…'},
  pause: {verb: 'Pause', progress: 'Pausing…'},
  resume: {verb: 'Resume', progress: 'Resuming…'},
  end: {verb: 'Lock', progress: 'Locking…'},
  cancel: {verb: 'Cancel', progress: 'Cancelling…'},
};
