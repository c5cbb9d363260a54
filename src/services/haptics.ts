export type HapticKind = 'success' | 'error' | 'selection';

export interface HapticsService {
  triggerFeedback(kind: HapticKind): void;
}
