import {uniq} from 'es-toolkit';
import type {CallableInput} from '../../../domain/callables';
import {formatProblemCategory} from '../../../domain/localization/format';
import {
  DEFAULT_LOCALE,
  getUserLocale,
  type Locale,
} from '../../../domain/localization/locale';
import {isRideOpen} from '../../../domain/ride/rideState';
import type {Feedback} from '../../../domain/schemas/support';
import {hasVisibleText} from '../../../domain/schemas/typedText';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import {runTransaction} from '../core/transaction';
import {loadOwnRide} from '../data/rides';
import {getFeedbackRef} from '../data/support';
import {loadUser} from '../data/users';
import {queueRideProblemReport} from './problemReports';

/** A ride has one feedback document: a repeat leaves the first unchanged. */
export async function submitFeedback(
  dependencies: Dependencies,
  userId: string,
  {rideId, stars, tags, note}: CallableInput<'submitFeedback'>,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const ride = await loadOwnRide(firestore, userId, rideId);
  if (isRideOpen(ride)) {
    throw createRequestError(
      'ride_not_ended',
      `Ride ${rideId} is in state ${ride.state}`,
    );
  }
  const feedback: Feedback = {
    rideId,
    userId,
    fleetId: ride.fleetId,
    bikeId: ride.bikeId,
    stars,
    tags: uniq(tags),
    note,
    createdAt: getCurrentTimeMs(),
  };

  const feedbackRef = getFeedbackRef(firestore).doc(rideId);
  await runTransaction(firestore, async transaction => {
    const user = await loadUser(firestore, userId, transaction);
    if ((await transaction.get(feedbackRef)).exists) {
      return;
    }
    transaction.set(feedbackRef, feedback);
    const [category] = feedback.tags;
    if (category || hasVisibleText(note)) {
      queueRideProblemReport(transaction, dependencies, ride, {
        id: deriveDocumentId('feedbackReport', rideId),
        category: category ?? 'other',
        isNote: !category,
        text: formatReportText(getUserLocale(user), feedback),
        englishText: formatReportText(DEFAULT_LOCALE, feedback),
      });
    }
  });
}

function formatReportText(
  locale: Locale,
  {stars, tags, note}: Feedback,
): string {
  const issues = tags.map(tag => formatProblemCategory(locale, tag)).join(', ');
  const introduction =
    tags.length === 0
      ? locale.t('messages.support.report.feedbackNote', {stars})
      : locale.t('messages.support.report.feedbackIssues', {stars, issues});
  return `${introduction}\n\n${note}`.trim();
}
