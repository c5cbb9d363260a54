export const map = {
  marker: {
    ownBike: 'Your bike',
    slowZone: 'Slow',
  },
} as const;
