export const wallet = {
  cardEntry: {
    loading: 'Loading the card form',
    title: 'Add card',
    outcomeUnknown: 'Checking your card',
    failed: 'Card not added',
    restart: 'Try another card',
  },
  platformPay: {
    sheetItem: 'Card check, not charged',
    // providerName is Apple Pay or Google Pay.
    hint: '{{providerName}} shows {{amount}} to check your card. You aren’t charged.',
    pendingLabel: 'Adding',
    failed: '{{providerName}} didn’t finish. Try again, or add a card.',
  },
  title: 'Wallet',
  balance: {
    label: 'Wallet balance',
    hint: 'Used before your card, at every operator.',
  },
  outstandingBalance: {
    label: 'Unpaid balance',
    pendingPayment:
      'Your payment of {{amount}} with {{paymentMethod}} is still open. It has to finish before you can use another card, so you won’t be charged twice.',
    finishPayment: 'Finish this payment',
    instruction: 'Pay to ride again.',
    // declineReason is a whole sentence from the card processor.
    methodDeclined:
      '{{paymentMethod}} was declined. {{declineReason}} Pay to ride again.',
    paymentDeclined:
      'The payment was declined. {{declineReason}} Pay to ride again.',
    creditHint: 'Your wallet credit is used first.',
    methodLabel: 'Pay with',
    pay: 'Pay {{amount}}',
    changeCard: 'Use another card',
    addCard: 'Add a card to pay',
    paid: 'Paid. You’re ready to ride.',
  },
  activity: {
    title: 'Activity',
    ride: 'Ride',
    unpaidRide: 'Unpaid ride',
    booking: 'Booking',
    refund: 'Refund',
    topUp: 'Added to wallet',
    promoCredit: 'Promo credit',
    goodwillCredit: 'Goodwill credit',
    couponUsed: 'Coupon used',
    couponUsedDetail: '{{code}} took {{amount}} off',
    couponReturned: 'Coupon returned',
    couponReturnedDetail: '{{code}} is back in Promotions',
    noCard: 'No card',
    empty: {
      title: 'No activity yet',
      message: 'Every charge, refund and credit will be listed here.',
    },
  },
  paymentMethods: {
    title: 'Payment methods',
    introduction: 'Your default pays for rides and bookings at every operator.',
    add: 'Add payment method',
    // monthAndYear is as on the card, such as 12/30.
    expires: 'Expires {{monthAndYear}}',
    expired: 'Expired {{monthAndYear}}',
    defaultWithExpiry: 'Default · {{expiry}}',
    removeLabel: 'Remove {{paymentMethod}}',
    processorNote:
      'Payments are processed by {{processorName}}. Anyspoke never sees your card number.',
    processorNoteWithoutName:
      'Payments are processed by our card processor. Anyspoke never sees your card number.',
    empty: {
      title: 'No payment method yet',
      message: 'Add one to start riding.',
    },
    removal: {
      title: 'Remove this card?',
      message: 'You can add it again at any time.',
      lastMethodMessage: 'You’ll need another before your next ride.',
    },
    unfinishedRide: {
      title: 'Your ride needs this card',
      message:
        'Add another payment method first, or remove this one after your ride has ended and synced.',
      confirm: 'OK',
    },
    link: 'Payment methods',
  },
  addMethod: {
    title: 'Add a way to pay',
    introduction:
      'Nothing is charged now. The method you add becomes your default and works at every operator.',
    cardTitle: 'Credit or debit card',
    cardHint: 'Enter it on a secure page.',
    added: 'Payment method added.',
  },
  authentication: {
    title: 'Security check',
    cancel: 'Cancel payment',
    loadError: {
      title: 'Your bank’s page didn’t load',
      message: 'Check your connection and try again.',
    },
  },
  promotions: {
    title: 'Promotions',
    codeLabel: 'Promo code',
    codePlaceholder: 'Enter a code',
    codeHint:
      'Your best code applies automatically when you pay. Some operators let codes combine.',
    saveLabel: 'Save code',
    saved: '{{code}} is saved.',
    group: {
      saved: 'Saved',
      used: 'Used',
      expired: 'Expired',
    },
    empty: {
      title: 'No codes yet',
      message: 'Have a promo code? Enter it above.',
    },
  },
  coupon: {
    discount: '{{discount}} off',
    singleOperator: '{{operatorName}} only',
    anyOperator: 'Any operator',
    minimumSpend: 'Minimum spend {{amount}}',
    validUntil: 'Valid until {{date}}',
    used: 'Used · View receipt',
    expired: 'Expired {{date}}',
  },
} as const;
