import type {OperatorSection} from '../operatorSection';

export const paymentSections: OperatorSection[] = [];
