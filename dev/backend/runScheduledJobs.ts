import {setInterval} from 'node:timers/promises';
import type {Dependencies} from '../../functions/src/core/dependencies';
import {scheduledJobs} from '../../functions/src/handlers';

const SCHEDULE_INTERVAL_MS = 15_000;

/** Replaces Cloud Scheduler, because the emulator never fires onSchedule. */
export async function runScheduledJobs(
  dependencies: Dependencies,
): Promise<void> {
  for await (const jobs of setInterval(SCHEDULE_INTERVAL_MS, scheduledJobs)) {
    for (const [name, runJob] of Object.entries(jobs)) {
      await runJob(dependencies).catch(error =>
        console.error(`Scheduled job ${name} failed:`, error),
      );
    }
  }
}
