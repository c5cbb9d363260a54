import {formatProblemCategory} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import type {ProblemReport} from '../../../domain/schemas/support';
import {Button} from '../../components/controls/Button';
import {AsyncContent} from '../../components/feedback/AsyncContent';
import {Confirmation} from '../../components/feedback/Confirmation';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Card} from '../../components/layout/Card';
import {Divider} from '../../components/layout/Divider';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {useMarkNotificationsRead} from '../../hooks/notifications/useMarkNotificationsRead';
import {useAppNavigation, useRouteParams} from '../../hooks/useAppNavigation';
import {useListener} from '../../hooks/useListener';
import {useWatchProblemReportQuery} from '../../redux/api/supportApi';
import type {ScreenName} from '../../routes/screenName';
import {ReportProgress} from './ReportProgress';

const STATE_TEXTS: Record<
  ProblemReport['state'],
  {title: string; message: string}
> = {
  sent: {
    title: 'Report sent',
    message: 'Thank you. We’re passing it on to the operator.',
  },
  forwarded: {
    title: 'Report forwarded',
    message: 'Thank you. The operator has your report.',
  },
  resolved: {
    title: 'Problem resolved',
    message: 'The operator has dealt with it. Thanks for telling us.',
  },
};

export function ProblemReportScreen() {
  const locale = useLocale();
  const {t} = locale;
  const {value: report, status, retry} = useProblemReport();
  const navigation = useAppNavigation();

  return (
    <Screen
      title="Your report"
      footer={
        <Button label={t('common.action.done')} onPress={navigation.goBack} />
      }>
      <AsyncContent
        status={status}
        hasContent={Boolean(report)}
        onRetry={retry}>
        {report ? (
          <Confirmation {...STATE_TEXTS[report.state]}>
            <Card>
              <ReportProgress report={report} />
              <Divider />
              <Text variant="bodyStrong">
                {formatReportTitle(locale, report)}{' '}
              </Text>
              {report.text !== '' && (
                <Text color="textSecondary">{report.text}</Text>
              )}
            </Card>
          </Confirmation>
        ) : (
          <EmptyState
            illustration="error"
            title="We couldn’t find this report"
            message="It may belong to another account."
          />
        )}
      </AsyncContent>
    </Screen>
  );
}

export function formatReportTitle(
  locale: Locale,
  {isNote, category, bikeCode}: ProblemReport,
): string {
  return isNote
    ? `Note · Bike ${bikeCode}`
    : `${formatProblemCategory(locale, category)} · Bike ${bikeCode}`;
}

function useProblemReport() {
  const {reportId} = useRouteParams<ScreenName.ProblemReport>();
  useMarkNotificationsRead({kind: 'report', id: reportId});
  return useListener(useWatchProblemReportQuery(reportId));
}
