import {createLockRequest} from '../../domain/lock/lockProtocol';
import type {RideAction} from '../../domain/schemas/lock';
import {
  createLockTokens,
  deriveLockKey,
  verifyLockRecord,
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
  action: RideAction | null,
  sequenceNumber: number,
  {
    rideId = 'ride-1',
    token = TOKENS.unlockToken,
    expiresAt = nowMs + 20_000,
  } = {},
) {
  const request = createLockRequest(
    {id: rideId, sequenceNumber},
    {...TOKENS, unlockToken: token},
    action && {action, expiresAt},
  );
  return lock.handleRequest(request, 'ble');
}

it('opens for a valid token and signs its acknowledgement', () => {
  const {acknowledgements} = sendCommand('unlock', 0);

  expect(lock.getState()).toBe('open');
  expect(
    acknowledgements.map(entry => verifyLockRecord(LOCK_KEY, entry)),
  ).toEqual([true]);
});

it.each([
  ['with an extended expiry', TOKENS.unlockToken.replace('300000', '900000')],
  ['with an altered signature', `${TOKENS.unlockToken.slice(0, -1)}!`],
  ['of another ride', NEXT_TOKENS.unlockToken],
  ['for the ride session', `300000.${TOKENS.rideSessionToken}`],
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
    const reply = sendCommand('unlock', 0, {expiresAt});

    expect(reply).toMatchObject({error: 'invalid_expiry', lockTimeMs: 1000});
  },
);

it('does not reveal its position to the token of a finished ride', () => {
  sendCommand('unlock', 0);
  sendCommand('end', 1);
  sendCommand('unlock', 0, {rideId: 'ride-2', token: NEXT_TOKENS.unlockToken});
  lock.configure({position: {lat: 1, lng: 2}});

  expect(sendCommand(null, 2).position).toBeNull();
});

it('answers a malformed Bluetooth message with invalid_message', () => {
  expect(JSON.parse(lock.handleBluetoothMessage('{')).error).toBe(
    'invalid_message',
  );
});

it('rejects an overheard request whose action was replaced', () => {
  sendCommand('unlock', 0);
  const request = createLockRequest(
    {id: 'ride-1', sequenceNumber: 1},
    TOKENS,
    null,
  );

  const reply = lock.handleRequest(
    {...request, command: {action: 'end', expiresAt: 20_000}},
    'ble',
  );

  expect(JSON.stringify(request)).not.toContain(TOKENS.rideSessionToken);
  expect(reply.error).toBe('invalid_token');
});

it.each(['pause', 'end', 'cancel'] as const)(
  'signs its refusal to %s in motion',
  action => {
    sendCommand('unlock', 0);
    lock.configure({motion: 'moving'});

    const {refusal} = sendCommand(action, 1);

    expect(refusal?.error).toBe('in_motion');
    expect(refusal && verifyLockRecord(LOCK_KEY, refusal)).toBe(true);
  },
);

it('logs a close by hand as a pause', () => {
  sendCommand('unlock', 0);

  lock.closeByHand();

  expect(sendCommand(null, 1).acknowledgements).toMatchObject([
    {action: 'pause', transport: 'manual'},
  ]);
});

it('follows the phone until it is parked', () => {
  sendCommand('unlock', 0);

  lock.followPhone({lat: 1, lng: 1});
  lock.configure({motion: 'parked'});
  lock.followPhone({lat: 2, lng: 2});

  expect(sendCommand(null, 1)).toMatchObject({
    position: {lat: 1, lng: 1},
    isStationary: true,
  });
});
