import {useState} from 'react';
import {formatInstant} from '../../../domain/localization/format';
import {Button} from '../../components/controls/Button';
import {TextTabs} from '../../components/controls/TextTabs';
import {EmptyState} from '../../components/feedback/EmptyState';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePagedList} from '../../hooks/usePagedList';
import {useUser} from '../../hooks/useUser';
import {
  useListProblemReportsInfiniteQuery,
  useListTicketsInfiniteQuery,
} from '../../redux/api/supportApi';
import {ScreenName} from '../../routes/screenName';
import {formatReportTitle} from './ProblemReportScreen';
import {SupportCard} from './SupportCard';

export function TicketsScreen() {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const [section, setSection] = useState<'tickets' | 'reports'>('tickets');

  return (
    <Screen
      title={t('support.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('support.newTicket.title')}
          onPress={() => navigation.navigate(ScreenName.NewTicket)}
        />
      }>
      <TextTabs
        tabs={[
          {value: 'tickets', label: t('support.tickets.tab')},
          {value: 'reports', label: t('support.reports.tab')},
        ]}
        value={section}
        onChange={setSection}
      />
      {section === 'tickets' ? <TicketList /> : <ReportList />}
    </Screen>
  );
}

function TicketList() {
  const locale = useLocale();
  const {t} = locale;
  const tickets = usePagedList(useListTicketsInfiniteQuery(useUser().id));
  const {navigate} = useAppNavigation();

  return (
    <PagedList
      list={tickets}
      renderItem={({id, subject, state, updatedAt}) => (
        <SupportCard
          title={subject}
          state={state}
          caption={t('support.tickets.updated', {
            dateTime: formatInstant(locale, updatedAt, 'dateTime'),
          })}
          onPress={() => navigate(ScreenName.TicketThread, {ticketId: id})}
        />
      )}
      empty={
        <EmptyState
          illustration="support"
          title={t('support.tickets.empty.title')}
          message={t('support.tickets.empty.message')}
        />
      }
    />
  );
}

function ReportList() {
  const locale = useLocale();
  const {t} = locale;
  const reports = usePagedList(
    useListProblemReportsInfiniteQuery(useUser().id),
  );
  const {navigate} = useAppNavigation();

  return (
    <PagedList
      list={reports}
      renderItem={report => (
        <SupportCard
          title={formatReportTitle(locale, report)}
          state={report.state}
          caption={`${report.fleetName} · ${formatInstant(locale, report.createdAt, 'dateTime')}`}
          onPress={() =>
            navigate(ScreenName.ProblemReport, {reportId: report.id})
          }
        />
      )}
      empty={
        <EmptyState
          illustration="bike"
          title={t('support.reports.empty.title')}
          message={t('support.reports.empty.message')}
        />
      }
    />
  );
}
