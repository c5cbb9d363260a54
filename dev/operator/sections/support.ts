import type {OperatorSection} from '../operatorSection';

export const supportSections: OperatorSection[] = [];
