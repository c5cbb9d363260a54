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

export function ProblemReportScreen() {
  const locale = useLocale();
  const {t} = locale;
  const {reportId} = useRouteParams<ScreenName.ProblemReport>();
  useMarkNotificationsRead({kind: 'report', id: reportId});
  const reportQuery = useWatchProblemReportQuery(reportId);
  const {value: report, status, retry} = useListener(reportQuery);
  const navigation = useAppNavigation();

  return (
    <Screen
      title={t('support.report.title')}
      footer={
        <Button label={t('common.action.done')} onPress={navigation.goBack} />
      }>
      <AsyncContent
        status={status}
        hasContent={Boolean(report)}
        onRetry={retry}>
        {report ? (
          <Confirmation
            title={t(`support.report.${report.state}.title`)}
            message={t(`support.report.${report.state}.message`)}>
            <Card>
              <ReportProgress report={report} />
              <Divider />
              <Text variant="bodyStrong">
                {formatReportTitle(locale, report)}
              </Text>
              {report.text !== '' && (
                <Text color="textSecondary">{report.text}</Text>
              )}
            </Card>
          </Confirmation>
        ) : (
          <EmptyState
            illustration="error"
            title={t('support.report.notFound')}
            message={t('support.notFoundMessage')}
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
  const {t} = locale;
  return isNote
    ? t('support.report.noteHeading', {bikeCode})
    : t('support.report.categoryHeading', {
        category: formatProblemCategory(locale, category),
        bikeCode,
      });
}
