export const history = {
  receipt: {
    title: 'Receipt',
  },
} as const;
