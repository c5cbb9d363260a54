import {createLockRequest} from '../../domain/lock/lockProtocol';
import type {LockRequest, RideAction} from '../../domain/schemas/lock';
import {
  createLockTokens,
  deriveLockKey,
  verifyAcknowledgement,
} from '../../functions/src/rides/lockSignatures';
import {createSimulatedLock, type SimulatedLock} from './simulatedLock';

const LOCK_KEY = deriveLockKey('master-key', 'AS-1');
const TOKEN_EXPIRES_AT = 300_000;
const TOKENS = createLockTokens(LOCK_KEY, 'ride-1', TOKEN_EXPIRES_AT);
const NEXT_TOKENS = createLockTokens(LOCK_KEY, 'ride-2', TOKEN_EXPIRES_AT);

let nowMs: number;
let lock: SimulatedLock;

beforeEach(() => {
  nowMs = 1000;
  lock = createSimulatedLock(LOCK_KEY, () => nowMs);
});

function sendCommand(
  action: RideAction,
  sequenceNumber: number,
  overrides: Partial<LockRequest> = {},
) {
  const request = createLockRequest({id: 'ride-1', sequenceNumber}, TOKENS, {
    action,
    expiresAt: nowMs + 20_000,
  });
  return lock.handleRequest({...request, ...overrides}, 'ble');
}

it('opens for a valid token and signs its acknowledgement', () => {
  const {acknowledgements} = sendCommand('unlock', 0);

  expect(lock.getState()).toBe('open');
  expect(
    acknowledgements.map(entry => verifyAcknowledgement(LOCK_KEY, entry)),
  ).toEqual([true]);
});

it.each([
  ['with an extended expiry', TOKENS.unlockToken.replace('300000', '900000')],
  ['with an altered signature', `${TOKENS.unlockToken.slice(0, -1)}!`],
  ['of another ride', NEXT_TOKENS.unlockToken],
  ['for the ride session', TOKENS.rideSessionToken],
  [
    'of another bike',
    createLockTokens(
      deriveLockKey('master-key', 'AS-2'),
      'ride-1',
      TOKEN_EXPIRES_AT,
    ).unlockToken,
  ],
])('stays closed for a token %s', (_description, token) => {
  expect(sendCommand('unlock', 0, {token}).error).toBe('invalid_token');
  expect(lock.getState()).toBe('idle');
});

it('stays closed for an expired token', () => {
  nowMs = TOKEN_EXPIRES_AT;

  expect(sendCommand('unlock', 0).error).toBe('token_expired');
  expect(lock.getState()).toBe('idle');
});

it.each([
  ['unlock', 0],
  ['unlock', 2],
  ['resume', 2],
] as const)(
  'stays closed after the end for %s with expectedSequenceNumber %i',
  (action, sequenceNumber) => {
    sendCommand('unlock', 0);
    sendCommand('end', 1);

    sendCommand(action, sequenceNumber);

    expect(lock.getState()).toBe('idle');
  },
);

it('does not open a paused lock for another ride', () => {
  sendCommand('unlock', 0);
  sendCommand('pause', 1);

  const reply = sendCommand('unlock', 0, {
    rideId: 'ride-2',
    token: NEXT_TOKENS.unlockToken,
  });

  expect(reply.error).toBe('invalid_state');
});

it('answers a repeated command with its first acknowledgement', () => {
  const {acknowledgements} = sendCommand('unlock', 0);
  nowMs += 600_000;

  expect(sendCommand('unlock', 0)).toMatchObject({
    error: null,
    acknowledgements,
  });
});

it('answers an outdated command with the entries that its sender lacks', () => {
  sendCommand('unlock', 0);
  sendCommand('pause', 1);

  expect(sendCommand('end', 1)).toMatchObject({
    error: 'sequence_mismatch',
    acknowledgements: [{action: 'pause'}],
  });
});

it.each([1000, 31_001])(
  'answers expiresAt=%i with its own time of 1000',
  expiresAt => {
    const reply = sendCommand('unlock', 0, {
      command: {action: 'unlock', expiresAt},
    });

    expect(reply).toMatchObject({error: 'invalid_expiry', lockTimeMs: 1000});
  },
);

it('does not reveal its position to the token of a finished ride', () => {
  sendCommand('unlock', 0);
  sendCommand('end', 1);
  sendCommand('unlock', 0, {rideId: 'ride-2', token: NEXT_TOKENS.unlockToken});
  lock.configure({position: {lat: 1, lng: 2}});

  expect(sendCommand('end', 2, {command: null}).position).toBeNull();
});

it('answers a malformed Bluetooth message with invalid_message', () => {
  expect(JSON.parse(lock.handleBluetoothMessage('{')).error).toBe(
    'invalid_message',
  );
});
