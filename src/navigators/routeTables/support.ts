import {ScreenName} from '../../routes/screenName';
import {FeedbackScreen} from '../../screens/support/FeedbackScreen';
import type {RouteTable} from '../routeTable';

export const supportRoutes: RouteTable = [
  {name: ScreenName.Feedback, component: FeedbackScreen},
];
