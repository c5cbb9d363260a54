import type {BikeKey} from '../../../domain/schemas/fleet';
import type {ScreenName} from '../screenName';

export type SupportParamList = {
  [ScreenName.Notifications]: undefined;
  [ScreenName.Tickets]: undefined;
  [ScreenName.NewTicket]: {rideId: string} | undefined;
  [ScreenName.TicketThread]: {ticketId: string};
  [ScreenName.ReportProblem]: BikeKey;
  [ScreenName.ProblemReport]: {reportId: string};
};
