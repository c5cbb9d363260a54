export const wallet = {
  cardEntry: {
    loading: 'Loading the card form',
  },
  platformPay: {
    sheetItem: 'Card check, not charged',
  },
} as const;
