import {defineCallable} from '../core/callable';
import {defineCreationTrigger, defineUpdateTrigger} from '../core/triggers';
import {addTicketMessage} from './addTicketMessage';
import {createTicket} from './createTicket';
import {
  forwardPendingReports,
  forwardProblemReport,
} from './forwardProblemReport';
import {notifyReportResolved} from './notifyReportResolved';
import {notifyStaffReply} from './notifyStaffReply';
import {reportProblem} from './reportProblem';
import {submitFeedback} from './submitFeedback';

export const supportFunctions = {
  addTicketMessage: defineCallable('addTicketMessage', addTicketMessage),
  createTicket: defineCallable('createTicket', createTicket),
  reportProblem: defineCallable('reportProblem', reportProblem),
  submitFeedback: defineCallable('submitFeedback', submitFeedback),
  forwardProblemReport: defineCreationTrigger(
    'problemReports',
    forwardProblemReport,
  ),
  notifyReportResolved: defineUpdateTrigger(
    'problemReports',
    notifyReportResolved,
  ),
  notifyStaffReply: defineCreationTrigger(
    'tickets/{ticketId}/messages',
    notifyStaffReply,
  ),
};

export const supportJobs = {forwardPendingReports};
