export const account = {
  language: {
    title: 'Language',
    // The name of this catalogue's language, in that language.
    ownName: 'English',
    followPhone: 'Phone’s language',
    note: 'Your emails and notifications use this language too. Numbers, times and units follow your phone’s settings.',
  },
} as const;
