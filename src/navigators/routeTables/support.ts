import {ScreenName} from '../../routes/screenName';
import {NotificationSettingsScreen} from '../../screens/notifications/NotificationSettingsScreen';
import {NotificationsScreen} from '../../screens/notifications/NotificationsScreen';
import {FeedbackScreen} from '../../screens/support/FeedbackScreen';
import {NewTicketScreen} from '../../screens/support/NewTicketScreen';
import {ProblemReportScreen} from '../../screens/support/ProblemReportScreen';
import {ReportProblemScreen} from '../../screens/support/ReportProblemScreen';
import {TicketsScreen} from '../../screens/support/TicketsScreen';
import {TicketThreadScreen} from '../../screens/support/TicketThreadScreen';
import type {RouteTable} from '../routeTable';

export const supportRoutes: RouteTable = [
  {name: ScreenName.Feedback, component: FeedbackScreen},
  {name: ScreenName.ReportProblem, component: ReportProblemScreen},
  {name: ScreenName.ProblemReport, component: ProblemReportScreen},
  {name: ScreenName.Tickets, component: TicketsScreen},
  {name: ScreenName.NewTicket, component: NewTicketScreen},
  {name: ScreenName.TicketThread, component: TicketThreadScreen},
  {name: ScreenName.Notifications, component: NotificationsScreen},
  {
    name: ScreenName.NotificationSettings,
    component: NotificationSettingsScreen,
  },
];
