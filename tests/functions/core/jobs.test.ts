import {range} from 'es-toolkit';
import {setImmediate} from 'node:timers/promises';
import {DAY_MS, MINUTE_MS} from '../../../domain/time';
import {
  getBackoffDelayMs,
  JOB_TIME_BUDGET_MS,
  MAX_FAILURE_COUNT,
  processEachDocument,
} from '../../../functions/src/core/jobs';
import {captureLoggedErrors} from '../../support/server/loggedErrors';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();
const loggedErrors = captureLoggedErrors();

/** A task's id is its index. Every 7 consecutive tasks share a `dueAt`. */
async function seedTasks(taskCount: number) {
  const batch = server.firestore.batch();
  for (const index of range(taskCount)) {
    batch.set(server.firestore.doc(`tasks/${index}`), {
      dueAt: Math.floor(index / 7),
    });
  }
  await batch.commit();
}

function getTasksQuery() {
  return server.firestore.collection('tasks').where('dueAt', '>=', 0);
}

/** Returns the indexes of the attempted tasks, in ascending order. */
async function runJob(processTask: (index: number) => unknown = () => {}) {
  const indexes: number[] = [];
  await processEachDocument(
    server.dependencies,
    getTasksQuery(),
    async (_dependencies, taskId) => {
      indexes.push(Number(taskId));
      await processTask(Number(taskId));
    },
  );
  return indexes.sort((first, second) => first - second);
}

function throwFault(): never {
  throw new Error('Injected fault');
}

it('processes each document of several pages once', async () => {
  await seedTasks(250);

  expect(await runJob()).toEqual(range(250));
});

it('processes at most 50 documents at a time', async () => {
  await seedTasks(80);
  let activeCount = 0;
  let peakCount = 0;

  await runJob(async () => {
    activeCount += 1;
    peakCount = Math.max(peakCount, activeCount);
    await setImmediate();
    activeCount -= 1;
  });

  expect(peakCount).toBe(50);
});

it('starts no document after its time budget', async () => {
  await seedTasks(80);

  const indexes = await runJob(async () => {
    await setImmediate();
    server.clock.advanceTime(JOB_TIME_BUDGET_MS);
  });

  expect(indexes).toHaveLength(50);
});

it('finishes the other documents when more than a page of the oldest fail', async () => {
  await seedTasks(108);
  const finishedIndexes: number[] = [];

  await runJob(index =>
    index < 105 ? throwFault() : finishedIndexes.push(index),
  );

  expect(finishedIndexes).toEqual([105, 106, 107]);
});

it('caps the backoff at one hour', () => {
  expect([6, 7, 2000].map(getBackoffDelayMs)).toEqual([
    1_920_000, 3_600_000, 3_600_000,
  ]);
});

describe('after a document has failed', () => {
  beforeEach(async () => {
    await seedTasks(1);
    await runJob(throwFault);
  });

  it('doubles the delay after each failure', async () => {
    const attemptMinutes = [];
    for (const minute of range(1, 8)) {
      server.clock.advanceTime(MINUTE_MS);
      if ((await runJob(throwFault)).length > 0) {
        attemptMinutes.push(minute);
      }
    }

    expect(attemptMinutes).toEqual([1, 3, 7]);
  });

  it('logs one error for consecutive failures', async () => {
    server.clock.advanceTime(MINUTE_MS);

    await runJob(throwFault);

    expect(loggedErrors).toEqual(['Processing tasks/0 failed']);
  });

  it('deletes the failure record on success', async () => {
    server.clock.advanceTime(MINUTE_MS);

    await runJob();

    const {size} = await server.firestore.collection('jobFailures').get();
    expect(size).toBe(0);
  });

  it('does not postpone the document for another handler', async () => {
    const processOtherTask = jest.fn();

    await processEachDocument(
      server.dependencies,
      getTasksQuery(),
      processOtherTask,
    );

    expect(processOtherTask).toHaveBeenCalledTimes(1);
  });
});

describe('after MAX_FAILURE_COUNT failures', () => {
  beforeEach(async () => {
    await seedTasks(1);
    await runJob(throwFault);
    const {docs} = await server.firestore.collection('jobFailures').get();
    await docs[0]?.ref.update({failureCount: MAX_FAILURE_COUNT - 1});
    server.clock.advanceTime(MINUTE_MS);
    await runJob(throwFault);
  });

  it('logs the abandonment as an error', () => {
    expect(loggedErrors).toEqual([
      'Processing tasks/0 failed',
      'Abandoned tasks/0 after 720 failures',
    ]);
  });

  it('does not attempt the document again', async () => {
    server.clock.advanceTime(DAY_MS);

    expect(await runJob()).toEqual([]);
  });

  it('attempts the document again once it changes', async () => {
    await server.firestore.doc('tasks/0').update({dueAt: 1});

    expect(await runJob()).toEqual([0]);
  });
});
