import type {OperatorSection} from '../operatorSection';
import {cardProcessorSection} from './cardProcessor';
import {creditSection} from './credit';
import {refundSection} from './refunds';

export const paymentSections: OperatorSection[] = [
  creditSection,
  refundSection,
  cardProcessorSection,
];
