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

const SECTIONS = [
  {value: 'tickets', label: 'Tickets'},
  {value: 'reports', label: 'Reports'},
] as const;

export function TicketsScreen() {
  const navigation = useAppNavigation();
  const [section, setSection] = useState<'tickets' | 'reports'>('tickets');

  return (
    <Screen
      title="Support"
      isScrollable={false}
      footer={
        <Button
          label="New ticket"
          onPress={() => navigation.navigate(ScreenName.NewTicket)}
        />
      }>
      <TextTabs tabs={SECTIONS} value={section} onChange={setSection} />
      {section === 'tickets' ? <TicketList /> : <ReportList />}
    </Screen>
  );
}

function TicketList() {
  const locale = useLocale();
  const tickets = usePagedList(useListTicketsInfiniteQuery(useUser().id));
  const {navigate} = useAppNavigation();

  return (
    <PagedList
      list={tickets}
      renderItem={({id, subject, state, updatedAt}) => (
        <SupportCard
          title={subject}
          state={state}
          caption={`Updated ${formatInstant(locale, updatedAt, 'dateTime')}`}
          onPress={() => navigate(ScreenName.TicketThread, {ticketId: id})}
        />
      )}
      empty={
        <EmptyState
          illustration="support"
          title="No tickets yet"
          message="Need help with a ride, a charge or your account? Write to us."
        />
      }
    />
  );
}

function ReportList() {
  const locale = useLocale();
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
          title="No reports yet"
          message="Something wrong with a bike? Open it on the map and choose Report problem."
        />
      }
    />
  );
}
