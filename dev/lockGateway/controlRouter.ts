import {Router} from 'express';
import {z} from 'zod';
import {positionSchema} from '../../domain/schemas/common';
import {lockSettingsSchema} from './lockSettings';
import type {SimulatedLock} from './simulatedLock';

const bluetoothBodySchema = z.object({message: z.string()});
const durationBodySchema = z.object({durationMs: z.number().int().min(0)});

/** The routes that a real gateway lacks: the Bluetooth link and the test controls. */
export function createControlRouter(
  locksByBleId: Map<string, SimulatedLock>,
  getLock: (bleId: string) => SimulatedLock,
  advanceTime: (durationMs: number) => void,
): Router {
  const router = Router();

  // The browser preview calls these routes from its own origin.
  router.use((request, response, next) => {
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Headers': 'Content-Type',
    });
    if (request.method === 'OPTIONS') {
      response.sendStatus(204);
    } else {
      next();
    }
  });

  router.post('/bluetooth/:bleId', ({params, body}, response) => {
    const {message} = bluetoothBodySchema.parse(body);
    const reply = getLock(params.bleId).handleBluetoothMessage(message);
    response.json({message: reply});
  });

  router.post('/locks/:bleId/settings', ({params, body}, response) => {
    getLock(params.bleId).configure(lockSettingsSchema.partial().parse(body));
    response.sendStatus(204);
  });

  router.post('/locks/:bleId/reset', ({params}, response) => {
    locksByBleId.delete(params.bleId);
    response.sendStatus(204);
  });

  router.post('/rides/settings', ({body}, response) => {
    const settings = lockSettingsSchema.partial().parse(body);
    [...locksByBleId.values()]
      .filter(lock => lock.getState() !== 'idle')
      .forEach(lock => lock.configure(settings));
    response.sendStatus(204);
  });

  router.post('/rides/close-by-hand', (_request, response) => {
    locksByBleId.forEach(lock => lock.closeByHand());
    response.sendStatus(204);
  });

  router.post('/rides/phone-position', ({body}, response) => {
    const position = positionSchema.parse(body);
    locksByBleId.forEach(lock => lock.followPhone(position));
    response.sendStatus(204);
  });

  // The server's clock bounds the lock's, so advancing only the lock would add no billed time.
  router.post('/advance-ride-time', ({body}, response) => {
    advanceTime(durationBodySchema.parse(body).durationMs);
    response.sendStatus(204);
  });

  router.post('/reset', (_request, response) => {
    locksByBleId.clear();
    response.sendStatus(204);
  });

  return router;
}
