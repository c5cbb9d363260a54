import express from 'express';
import {deriveLockKey} from '../../functions/src/rides/lockSignatures';
import {LOCK_GATEWAY_KEY, LOCK_MASTER_KEY} from '../backend/serverEnvironment';
import {createControlRouter} from './controlRouter';
import type {LockFault} from './lockSettings';
import {createSimulatedLock, type SimulatedLock} from './simulatedLock';

/** Chooses the fault of one gateway call; null leaves the lock's own setting. */
type FaultSelector = (bleId: string) => LockFault | null;

/** The clock that the locks share with the server. */
interface BackendClock {
  getCurrentTimeMs(): number;
  advanceTime(durationMs: number): void;
}

/** A lock gateway that creates each lock on first use. */
export function createLockGatewaySimulator({
  getCurrentTimeMs,
  advanceTime,
}: BackendClock) {
  const locksByBleId = new Map<string, SimulatedLock>();
  let selectFault: FaultSelector | null = null;

  function getLock(bleId: string): SimulatedLock {
    const lock =
      locksByBleId.get(bleId) ??
      createSimulatedLock(
        deriveLockKey(LOCK_MASTER_KEY, bleId),
        getCurrentTimeMs,
      );
    locksByBleId.set(bleId, lock);
    return lock;
  }

  const app = express().use(express.json());
  app.use(
    '/simulator',
    createControlRouter(locksByBleId, getLock, advanceTime),
  );
  app.post('/locks/:bleId/messages', (request, response) => {
    const {bleId} = request.params;
    if (request.header('Authorization') !== `Bearer ${LOCK_GATEWAY_KEY}`) {
      response.sendStatus(401);
      return;
    }
    const lock = getLock(bleId);
    const fault = selectFault?.(bleId) ?? lock.getSettings().fault;
    if (fault === 'unreachable' || fault === 'server_error') {
      response.sendStatus(fault === 'unreachable' ? 504 : 500);
      return;
    }
    const reply = lock.handleRequest(request.body, 'network', fault);
    if (fault === 'lost_reply') {
      request.socket.destroy();
    } else {
      response.json(reply);
    }
  });

  return {
    app,
    getLock,
    setFaultSelector(selector: FaultSelector | null) {
      selectFault = selector;
    },
  };
}
