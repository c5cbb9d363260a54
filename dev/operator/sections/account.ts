import type {OperatorSection} from '../operatorSection';

export const accountSections: OperatorSection[] = [];
