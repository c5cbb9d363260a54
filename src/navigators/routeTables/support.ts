import {ScreenName} from '../../routes/screenName';
import {AlertsScreen} from '../../screens/support/AlertsScreen';
import {FeedbackScreen} from '../../screens/support/FeedbackScreen';
import {NewTicketScreen} from '../../screens/support/NewTicketScreen';
import {NotificationSettingsScreen} from '../../screens/support/NotificationSettingsScreen';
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
  {name: ScreenName.Alerts, component: AlertsScreen},
  {
    name: ScreenName.NotificationSettings,
    component: NotificationSettingsScreen,
  },
];
