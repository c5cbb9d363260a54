import {isEqual} from 'es-toolkit';
import {z} from 'zod';
import {createEmitter} from '../fakes/emitter';

const POLL_INTERVAL_MS = 1000;

export const clockSettingSchema = z.object({
  /** Null follows the system clock. */
  frozenTimeMs: z.int().nullable(),
  offsetMs: z.int(),
});
export type ClockSetting = z.infer<typeof clockSettingSchema>;

export const SYSTEM_TIME: ClockSetting = {frozenTimeMs: null, offsetMs: 0};

export function getClockTimeMs({frozenTimeMs, offsetMs}: ClockSetting): number {
  return (frozenTimeMs ?? Date.now()) + offsetMs;
}

export type ClockClient = ReturnType<typeof createClockClient>;

/** Reads and adjusts the clock that a backend's functions, jobs and simulators share. */
export function createClockClient(lockGatewayUrl: string) {
  const changes = createEmitter<void>();
  let setting = SYSTEM_TIME;

  async function requestSetting(init?: RequestInit) {
    const response = await fetch(`${lockGatewayUrl}/simulator/clock`, init);
    const nextSetting = clockSettingSchema.parse(await response.json());
    if (!isEqual(nextSetting, setting)) {
      setting = nextSetting;
      changes.emit();
    }
  }

  function saveSetting(nextSetting: ClockSetting) {
    return requestSetting({
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(nextSetting),
    });
  }

  return {
    getCurrentTimeMs: () => getClockTimeMs(setting),
    onChange: changes.subscribe,
    saveSetting,
    async advanceTime(durationMs: number) {
      await requestSetting();
      await saveSetting({...setting, offsetMs: setting.offsetMs + durationMs});
    },
    /** Resolves after the first read. While the backend is down, the last setting applies. */
    startPolling(): Promise<void> {
      const pollSetting = () => requestSetting().catch(() => {});
      setInterval(pollSetting, POLL_INTERVAL_MS);
      return pollSetting();
    },
  };
}
