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

const SECTION_PATHS = {
  agreement: [
    'agreement.account',
    'agreement.costs',
    'agreement.returning',
    'agreement.bookings',
    'agreement.paying',
    'agreement.care',
    'agreement.liability',
    'agreement.changes',
  ],
  privacy: [
    'privacy.account',
    'privacy.location',
    'privacy.photos',
    'privacy.payments',
    'privacy.recipients',
    'privacy.choices',
  ],
  deletion: ['deletion.removed', 'deletion.kept', 'deletion.requirements'],
} as const;

export function getLegalDocument(
  {t}: Locale,
  name: keyof typeof SECTION_PATHS,
): LegalDocument {
  return {
    title: t(`legal.${name}.title`),
    introduction: t(`legal.${name}.introduction`),
    sections: SECTION_PATHS[name].map(path => ({
      heading: t(`legal.${path}.heading`),
      paragraphs: t(`legal.${path}.body`).split('\n'),
    })),
  };
}
