import {type Catalogue, CATALOGUES} from '../localization/catalogue';
import type {Locale} from '../localization/locale';

/** Plain text that the app and the public web pages both show. */
export interface LegalDocument {
  title: string;
  introduction: string;
  sections: LegalSection[];
}

export interface LegalSection {
  heading: string;
  paragraphs: string[];
}

export function getLegalDocument(
  {language}: Locale,
  name: keyof Catalogue['legal'],
): LegalDocument {
  const {title, introduction, ...sections} = CATALOGUES[language].legal[name];
  return {
    title,
    introduction,
    sections: Object.values<{heading: string; body: string}>(sections).map(
      ({heading, body}) => ({heading, paragraphs: body.split('\n')}),
    ),
  };
}
