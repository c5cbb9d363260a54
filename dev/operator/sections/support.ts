import type {OperatorSection} from '../operatorSection';
import {problemReportSection} from './problemReports';
import {promotionNotificationSection} from './promotionNotifications';
import {ticketSection} from './tickets';

export const supportSections: OperatorSection[] = [
  ticketSection,
  problemReportSection,
  promotionNotificationSection,
];
