import type {HapticKind, HapticsService} from '../../src/services/device';

interface FakeHaptics extends HapticsService {
  /** The kind of each `triggerFeedback` call, oldest first. */
  getTriggeredKinds(): HapticKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const triggeredKinds: HapticKind[] = [];
  return {
    triggerFeedback(kind) {
      triggeredKinds.push(kind);
    },
    getTriggeredKinds: () => [...triggeredKinds],
  };
}
