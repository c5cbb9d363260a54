export const support = {
  feedback: {
    starCount_one: '{{count}} star',
    starCount_other: '{{count}} stars',
  },
} as const;
