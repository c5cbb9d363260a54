import {defineCreationTrigger} from '../core/triggers';
import {deliverMail, retryPendingMail} from './outbox';

export const mailFunctions = {
  deliverMail: defineCreationTrigger('outgoingMail', deliverMail),
};

export const mailJobs = {retryPendingMail};
