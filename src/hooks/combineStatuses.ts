import type {LoadStatus} from '../components/types';

const STATUS_PRECEDENCE: LoadStatus[] = ['offline', 'error', 'loading'];

export function combineStatuses(...statuses: LoadStatus[]): LoadStatus {
  return STATUS_PRECEDENCE.find(status => statuses.includes(status)) ?? 'ready';
}
