import type {HoursEntry} from '../schemas/fleet';
import {getClosingTime, getOpeningStatus} from './fleetHours';

const [SUNDAY, MONDAY, FRIDAY, SATURDAY] = [0, 1, 5, 6] as const;
const OPEN = {isOpen: true, nextOpenAt: null};

// 10 May 2027 is a Monday. Berlin changes its clocks on 28 March and 31 October.
function getStatusAt(instant: string, hours: HoursEntry[]) {
  return getOpeningStatus(
    {hours, timezone: 'Europe/Berlin'},
    Date.parse(instant),
  );
}

function buildClosedStatus(nextOpening: string) {
  return {isOpen: false, nextOpenAt: Date.parse(nextOpening)};
}

it('is always open without entries', () => {
  expect(getStatusAt('2027-05-10T03:00+02:00', [])).toEqual(OPEN);
});

describe('Monday 07:00 to 19:00', () => {
  const hours = [{weekday: MONDAY, open: '07:00', close: '19:00'}];

  it('opens later the same day in fleet time', () => {
    expect(getStatusAt('2027-05-10T00:30+02:00', hours)).toEqual(
      buildClosedStatus('2027-05-10T07:00+02:00'),
    );
  });

  it('is open at the opening time', () => {
    expect(getStatusAt('2027-05-10T07:00+02:00', hours)).toEqual(OPEN);
  });

  it('is closed from the closing time until the next week', () => {
    expect(getStatusAt('2027-05-10T19:00+02:00', hours)).toEqual(
      buildClosedStatus('2027-05-17T07:00+02:00'),
    );
  });
});

describe('Friday 18:00 to 03:00', () => {
  const hours = [{weekday: FRIDAY, open: '18:00', close: '03:00'}];

  it('is open on Saturday at 01:30', () => {
    expect(getStatusAt('2027-05-15T01:30+02:00', hours)).toEqual(OPEN);
  });

  it('is closed on Saturday at 03:00', () => {
    expect(getStatusAt('2027-05-15T03:00+02:00', hours)).toEqual(
      buildClosedStatus('2027-05-21T18:00+02:00'),
    );
  });

  it('is closed on Friday at 01:30', () => {
    expect(getStatusAt('2027-05-14T01:30+02:00', hours)).toEqual(
      buildClosedStatus('2027-05-14T18:00+02:00'),
    );
  });
});

it('treats a close of 24:00 as the end of the day', () => {
  const hours = [{weekday: MONDAY, open: '00:00', close: '24:00'}];

  expect(getStatusAt('2027-05-10T23:59:59+02:00', hours).isOpen).toBe(true);
  expect(getStatusAt('2027-05-11T00:00+02:00', hours).isOpen).toBe(false);
});

it('stays open for 24 hours when close equals open', () => {
  const hours = [{weekday: MONDAY, open: '06:00', close: '06:00'}];

  expect(getStatusAt('2027-05-11T05:59+02:00', hours)).toEqual(OPEN);
});

it('reopens with the next entry of the day, in any entry order', () => {
  const hours = [
    {weekday: MONDAY, open: '14:00', close: '18:00'},
    {weekday: MONDAY, open: '08:00', close: '12:00'},
  ];

  expect(getStatusAt('2027-05-10T12:30+02:00', hours)).toEqual(
    buildClosedStatus('2027-05-10T14:00+02:00'),
  );
});

describe('daylight saving', () => {
  it('opens by the wall clock after the clocks go forward', () => {
    const hours = [{weekday: SUNDAY, open: '07:00', close: '19:00'}];

    expect(getStatusAt('2027-03-27T23:30+01:00', hours)).toEqual(
      buildClosedStatus('2027-03-28T07:00+02:00'),
    );
  });

  it('closes by the wall clock after the clocks go back', () => {
    const hours = [{weekday: SATURDAY, open: '18:00', close: '04:00'}];

    expect(getStatusAt('2027-10-31T03:59+01:00', hours).isOpen).toBe(true);
    expect(getStatusAt('2027-10-31T04:00+01:00', hours).isOpen).toBe(false);
  });

  it('moves an opening time that does not exist forward by the skipped hour', () => {
    const hours = [{weekday: SUNDAY, open: '02:30', close: '12:00'}];

    expect(getStatusAt('2027-03-28T01:00+01:00', hours)).toEqual(
      buildClosedStatus('2027-03-28T03:30+02:00'),
    );
  });
});

describe('getClosingTime', () => {
  function getClosingTimeOnMonday(hours: HoursEntry[]) {
    return getClosingTime(
      {hours, timezone: 'Europe/Berlin'},
      Date.parse('2027-05-10T17:58+02:00'),
    );
  }

  it('returns the end of the current entry', () => {
    expect(
      getClosingTimeOnMonday([
        {weekday: MONDAY, open: '20:00', close: '22:00'},
        {weekday: MONDAY, open: '07:00', close: '17:59'},
      ]),
    ).toBe(Date.parse('2027-05-10T17:59+02:00'));
  });

  it('joins adjacent entries', () => {
    expect(
      getClosingTimeOnMonday([
        {weekday: MONDAY, open: '18:00', close: '02:00'},
        {weekday: MONDAY, open: '07:00', close: '18:00'},
      ]),
    ).toBe(Date.parse('2027-05-11T02:00+02:00'));
  });

  it('returns null without entries', () => {
    expect(getClosingTimeOnMonday([])).toBeNull();
  });

  it('returns null when the entries cover the whole week', () => {
    const hours = [0, 1, 2, 3, 4, 5, 6].map(weekday => ({
      weekday,
      open: '00:00',
      close: '24:00',
    }));

    expect(getClosingTimeOnMonday(hours)).toBeNull();
  });
});
