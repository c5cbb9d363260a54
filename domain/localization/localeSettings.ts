import {z} from 'zod';

export const LANGUAGES = ['en', 'fr', 'de', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

// firestore.rules has the same limits.
export const localeSettingsSchema = z.object({
  language: languageSchema,
  /** The phone's own language and region, such as `de-AT` or `it-IT`, which format numbers. */
  formatTag: z.string().regex(/^[a-z]{2,3}(-([A-Z]{2}|\d{3}))?$/),
  uses24HourClock: z.boolean(),
  usesMetricSystem: z.boolean(),
  /** 0 is Sunday. */
  firstWeekday: z.number().int().min(0).max(6),
});
export type LocaleSettings = z.infer<typeof localeSettingsSchema>;

/** The formats of release 1.0.0. */
export const DEFAULT_LOCALE_SETTINGS: LocaleSettings = {
  language: 'en',
  formatTag: 'en',
  uses24HourClock: true,
  usesMetricSystem: true,
  firstWeekday: 1,
};

/** Captures the language and the region of a BCP 47 tag, and skips its script. */
const LANGUAGE_TAG_PATTERN =
  /^([a-z]{2,3})(?:-[a-z]{4})?(?:-([a-z]{2}|\d{3}))?(?:-|$)/i;

// From CLDR 48, because Hermes has no Intl.Locale. Other regions start on Monday.
const FIRST_WEEKDAYS = [
  {
    weekday: 0,
    regions:
      'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  },
  {weekday: 5, regions: 'MV'},
  {weekday: 6, regions: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'},
];

/**
 * `languageTags` are in order of preference. The first translated language is used, else
 * English. The first tag decides the formats; a phone overrides the clock and the units.
 */
export function resolveLocaleSettings(languageTags: string[]): LocaleSettings {
  const tags = languageTags.flatMap(tag => parseLanguageTag(tag) ?? []);
  if (!tags[0]) {
    return DEFAULT_LOCALE_SETTINGS;
  }
  const {languageCode, region} = tags[0];
  const [language = 'en'] = tags.flatMap(
    tag => languageSchema.safeParse(tag.languageCode).data ?? [],
  );
  return {
    language,
    formatTag: region ? `${languageCode}-${region}` : languageCode,
    uses24HourClock: region !== 'US',
    usesMetricSystem: region !== 'US',
    firstWeekday:
      FIRST_WEEKDAYS.find(({regions}) => region && regions.includes(region))
        ?.weekday ?? 1,
  };
}

function parseLanguageTag(tag: string) {
  const [, languageCode, region] = LANGUAGE_TAG_PATTERN.exec(tag) ?? [];
  return languageCode
    ? {languageCode: languageCode.toLowerCase(), region: region?.toUpperCase()}
    : null;
}
