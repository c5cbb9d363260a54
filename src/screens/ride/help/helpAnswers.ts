// Each answer states a rule of docs/rides.md, from the stored ride alone.
import {getEmergencyNumber} from '../../../../domain/fleet/phoneNumbers';
import {getWaiverOfferDeadline} from '../../../../domain/ride/faultWaiver';
import {getRideMeter} from '../../../../domain/ride/rideMeter';
import {formatTimer} from '../../../../domain/ride/rideProgress';
import type {Ride} from '../../../../domain/schemas/ride';
import type {RideHelpTopic} from '../../../routes/routeParams';

export type HelpAction =
  'end' | 'end_for_free' | 'pause' | 'report_problem' | 'call_emergency';

interface HelpSection {
  title: string;
  text: string;
}

interface HelpAnswer {
  sections: HelpSection[];
  mainAction: HelpAction;
  otherActions: HelpAction[];
}

export const HELP_TOPIC_TITLES: Record<RideHelpTopic, string> = {
  cannot_end: 'Can’t end',
  bike_problem: 'Bike problem',
  crash: 'Crash',
  phone_battery: 'Phone running low',
};

export function getHelpAnswer(
  topic: RideHelpTopic,
  ride: Ride,
  nowMs: number,
): HelpAnswer {
  const pauseActions: HelpAction[] = ride.state === 'active' ? ['pause'] : [];
  switch (topic) {
    case 'cannot_end':
      return {
        sections: getEndSections(ride),
        mainAction: 'end',
        otherActions: pauseActions,
      };
    case 'bike_problem':
      return ride.faultWaiver !== null && nowMs <= getWaiverOfferDeadline(ride)
        ? {
            sections: getWaiverSections(ride, nowMs),
            mainAction: 'end_for_free',
            otherActions: [],
          }
        : {
            sections: getProblemSections(ride),
            mainAction: 'end',
            otherActions: [...pauseActions, 'report_problem'],
          };
    case 'crash':
      return {
        sections: getCrashSections(ride, nowMs),
        mainAction: 'call_emergency',
        otherActions: pauseActions,
      };
    case 'phone_battery':
      return {
        sections: getBatterySections(ride, nowMs),
        mainAction: 'end',
        otherActions: pauseActions,
      };
  }
}

/** Rules 1, 2 and 4. */
function getEndSections(ride: Ride): HelpSection[] {
  return [
    {
      title: 'No signal',
      text: 'Stand next to the bike, end your ride and choose “Lock via Bluetooth”. The meter stops when the lock closes.',
    },
    {
      title: 'Not allowed here',
      text: 'Rides can’t end outside the fleet’s area or in a no-parking or no-riding zone. “End ride” shows the nearest allowed spot. You can pause anywhere, for free.',
    },
    getLockSection(ride),
  ];
}

function getLockSection({state, jammedAt, reportAllowance}: Ride): HelpSection {
  if (state === 'paused') {
    return {
      title: 'The lock doesn’t answer',
      text:
        reportAllowance === null
          ? 'You pay nothing while paused. The ride ends by itself after a 24-hour pause.'
          : 'You pay nothing while paused. If ending fails, choose “End anyway”.',
    };
  }
  return {
    title: 'The lock stays open',
    text:
      jammedAt !== null || reportAllowance !== null
        ? 'Stop the bike and check that nothing blocks the lock. If ending still fails, choose “Lock won’t close”. We’ll stop the meter and tell the operator.'
        : 'If ending fails, choose “Lock won’t close”. We’ve taken your word twice in 30 days, so the meter runs until the lock closes or confirms a fault. Support can correct your bill.',
  };
}

function getWaiverSections(ride: Ride, nowMs: number): HelpSection[] {
  return [
    {
      title: 'Return it for free',
      text: `End the ride now, right where you are, and you pay nothing. We’ll tell ${ride.operator.name}.`,
    },
    {
      title: `${formatTimer(getWaiverOfferDeadline(ride) - nowMs)} left`,
      text: 'A free return is offered only at the start of a ride. After that, the usual price applies.',
    },
  ];
}

function getProblemSections({operator}: Ride): HelpSection[] {
  return [
    {
      title: 'Don’t ride an unsafe bike',
      text: 'Stop somewhere safe. Pausing locks the bike and stops the meter while you look.',
    },
    {
      title: 'End the ride and tell us',
      text: `The usual price applies, and you’ll see any parking fee first. Flag the problem when you rate the ride. It reaches ${operator.name} as soon as you have signal.`,
    },
    {
      title: 'Paid for a faulty bike?',
      text: 'Ask for a refund with “Get help” on the receipt.',
    },
  ];
}

function getCrashSections(ride: Ride, nowMs: number): HelpSection[] {
  return [
    {
      title: 'Is anyone hurt?',
      text: `Get out of traffic if you can, and call ${getEmergencyNumber(ride.timezone)}. The call needs no mobile data.`,
    },
    {title: 'The bike can wait', text: describeTimeout(ride, nowMs)},
    {
      title: 'Once everyone is safe',
      text: `Take photos, note the names of anyone involved, and tell ${ride.operator.name}. Don’t ride a damaged bike.`,
    },
  ];
}

function getBatterySections(ride: Ride, nowMs: number): HelpSection[] {
  return [
    {
      title: 'End while you can',
      text: 'Your ride goes on when your phone turns off, so it’s best to park and end it now.',
    },
    {title: 'If your phone dies', text: describeTimeout(ride, nowMs)},
    {
      title: 'Use another phone',
      text: 'Sign in to Anyspoke with your email on any phone. Your ride is there, and you can end it.',
    },
  ];
}

/** Rule 5. */
function describeTimeout(ride: Ride, nowMs: number): string {
  if (getRideMeter(ride, nowMs).coveredUntil !== null) {
    return 'Your booked time costs nothing extra. After it, we stop the meter if the lock reports that the bike has stood still for 30 minutes.';
  }
  return ride.state === 'paused'
    ? 'The bike is locked and the meter has stopped. The ride ends by itself after a 24-hour pause.'
    : 'Leave the bike parked. We stop the meter once its lock reports that it has stood still for 30 minutes. You pay for those minutes.';
}
