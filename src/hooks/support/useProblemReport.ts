import {useWatchProblemReportQuery} from '../../redux/api/supportApi';
import type {ScreenName} from '../../routes/screenName';
import {useMarkNotificationsRead} from '../notifications/useMarkNotificationsRead';
import {useRouteParams} from '../useAppNavigation';
import {useListener} from '../useListener';

export function useProblemReport() {
  const {reportId} = useRouteParams<ScreenName.ProblemReport>();
  useMarkNotificationsRead({kind: 'report', id: reportId});
  return useListener(useWatchProblemReportQuery(reportId));
}
