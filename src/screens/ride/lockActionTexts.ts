import type {RideAction} from '../../../domain/schemas/lock';

export const LOCK_ACTION_TEXTS: Record<
  RideAction,
  {noun: string; verb: string; progress: string}
> = {
  unlock: {noun: 'unlock', verb: 'Unlock', progress: 'Unlocking…'},
  pause: {noun: 'pause', verb: 'Pause', progress: 'Pausing…'},
  resume: {noun: 'resume', verb: 'Resume', progress: 'Resuming…'},
  end: {noun: 'end of ride', verb: 'Lock', progress: 'Locking…'},
  cancel: {noun: 'cancellation', verb: 'Cancel', progress: 'Cancelling…'},
};
