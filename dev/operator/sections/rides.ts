import type {OperatorSection} from '../operatorSection';

export const rideSections: OperatorSection[] = [];
