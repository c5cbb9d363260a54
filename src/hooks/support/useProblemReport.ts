import {useWatchProblemReportQuery} from '../../redux/api/supportApi';
import type {ScreenName} from '../../routes/screenName';
import {useRouteParams} from '../useAppNavigation';
import {useListener} from '../useListener';
import {useMarkAlertsRead} from './useMarkAlertsRead';

export function useProblemReport() {
  const {reportId} = useRouteParams<ScreenName.ProblemReport>();
  useMarkAlertsRead({kind: 'report', id: reportId});
  return useListener(useWatchProblemReportQuery(reportId));
}
