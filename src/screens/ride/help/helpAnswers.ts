// Each answer states a rule of docs/rides.md, from the stored ride alone.
import {getEmergencyNumber} from '../../../../domain/fleet/phoneNumbers';
import {formatOperatorName} from '../../../../domain/localization/format';
import type {Locale} from '../../../../domain/localization/locale';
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

export function getHelpAnswer(
  locale: Locale,
  topic: RideHelpTopic,
  ride: Ride,
  nowMs: number,
): HelpAnswer {
  const pauseActions: HelpAction[] = ride.state === 'active' ? ['pause'] : [];
  switch (topic) {
    case 'cannot_end':
      return {
        sections: getEndSections(locale, ride),
        mainAction: 'end',
        otherActions: pauseActions,
      };
    case 'bike_problem':
      return ride.faultWaiver !== null && nowMs <= getWaiverOfferDeadline(ride)
        ? {
            sections: getWaiverSections(locale, ride, nowMs),
            mainAction: 'end_for_free',
            otherActions: [],
          }
        : {
            sections: getProblemSections(locale, ride),
            mainAction: 'end',
            otherActions: [...pauseActions, 'report_problem'],
          };
    case 'crash':
      return {
        sections: getCrashSections(locale, ride, nowMs),
        mainAction: 'call_emergency',
        otherActions: pauseActions,
      };
    case 'phone_battery':
      return {
        sections: getBatterySections(locale, ride, nowMs),
        mainAction: 'end',
        otherActions: pauseActions,
      };
  }
}

/** Rules 1, 2 and 4. */
function getEndSections(locale: Locale, ride: Ride): HelpSection[] {
  const {t} = locale;
  return [
    {
      title: t('ride.help.noSignal.title'),
      text: t('ride.help.noSignal.text'),
    },
    {
      title: t('ride.help.forbiddenLocation.title'),
      text: t('ride.help.forbiddenLocation.text'),
    },
    getLockSection(locale, ride),
  ];
}

function getLockSection(
  {t}: Locale,
  {state, jammedAt, reportAllowance}: Ride,
): HelpSection {
  if (state === 'paused') {
    return {
      title: t('ride.help.unreachableLock.title'),
      text:
        reportAllowance === null
          ? t('ride.help.unreachableLock.noAllowanceText')
          : t('ride.help.unreachableLock.text'),
    };
  }
  return {
    title: t('ride.help.stuckLock.title'),
    text:
      jammedAt !== null || reportAllowance !== null
        ? t('ride.help.stuckLock.text')
        : t('ride.help.stuckLock.noAllowanceText'),
  };
}

function getWaiverSections(
  locale: Locale,
  ride: Ride,
  nowMs: number,
): HelpSection[] {
  const {t} = locale;
  return [
    {
      title: t('ride.help.faultWaiver.title'),
      text: t('ride.help.faultWaiver.text', {
        operator: formatOperatorName(locale, ride.operator),
      }),
    },
    {
      title: t('ride.help.waiverDeadline.title', {
        remainingTime: formatTimer(getWaiverOfferDeadline(ride) - nowMs),
      }),
      text: t('ride.help.waiverDeadline.text'),
    },
  ];
}

function getProblemSections(locale: Locale, {operator}: Ride): HelpSection[] {
  const {t} = locale;
  return [
    {
      title: t('ride.help.unsafeBike.title'),
      text: t('ride.help.unsafeBike.text'),
    },
    {
      title: t('ride.help.reportFault.title'),
      text: t('ride.help.reportFault.text', {
        operator: formatOperatorName(locale, operator),
      }),
    },
    {
      title: t('ride.help.refund.title'),
      text: t('ride.help.refund.text'),
    },
  ];
}

function getCrashSections(
  locale: Locale,
  ride: Ride,
  nowMs: number,
): HelpSection[] {
  const {t} = locale;
  return [
    {
      title: t('ride.help.injury.title'),
      text: t('ride.help.injury.text', {
        phoneNumber: getEmergencyNumber(ride.timezone),
      }),
    },
    {
      title: t('ride.help.unattendedBikeTitle'),
      text: describeTimeout(locale, ride, nowMs),
    },
    {
      title: t('ride.help.afterCrash.title'),
      text: t('ride.help.afterCrash.text', {
        operator: formatOperatorName(locale, ride.operator),
      }),
    },
  ];
}

function getBatterySections(
  locale: Locale,
  ride: Ride,
  nowMs: number,
): HelpSection[] {
  const {t} = locale;
  return [
    {
      title: t('ride.help.lowBattery.title'),
      text: t('ride.help.lowBattery.text'),
    },
    {
      title: t('ride.help.emptyBatteryTitle'),
      text: describeTimeout(locale, ride, nowMs),
    },
    {
      title: t('ride.help.otherPhone.title'),
      text: t('ride.help.otherPhone.text'),
    },
  ];
}

/** Rule 5. */
function describeTimeout({t}: Locale, ride: Ride, nowMs: number): string {
  if (getRideMeter(ride, nowMs).coveredUntil !== null) {
    return t('ride.help.timeout.booked');
  }
  return ride.state === 'paused'
    ? t('ride.help.timeout.paused')
    : t('ride.help.timeout.active');
}
