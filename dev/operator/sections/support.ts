import type {OperatorSection} from '../operatorSection';
import {problemReportSection} from './problemReports';
import {promotionAlertSection} from './promotionAlerts';
import {ticketSection} from './tickets';

export const supportSections: OperatorSection[] = [
  ticketSection,
  problemReportSection,
  promotionAlertSection,
];
