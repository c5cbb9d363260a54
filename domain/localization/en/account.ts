export const account = {
  language: {
    title: 'Language',
    // The name of this catalogue's language, in that language.
    ownName: 'English',
    followPhone: 'Phone’s language',
    note: 'Your emails and notifications use this language too. Numbers, times and units follow your phone’s settings.',
  },
  signIn: {
    // Two lines of one heading.
    headline: 'Bikes all over town.',
    tagline: 'One account.',
    privacy: 'Privacy',
    emailLabel: 'Email',
    emailHint: 'New or returning, we’ll email you a code.',
    emailPlaceholder: 'name@example.com',
    sendCode: 'Send code',
    enterExistingCode: 'I already have a code',
  },
  codeEntry: {
    title: 'Check your email',
    instruction_one:
      'Enter the code we sent to {{email}}. It works for {{count}} minute.',
    instruction_other:
      'Enter the code we sent to {{email}}. It works for {{count}} minutes.',
    label: 'Code',
    spamHint: 'No email? Check your spam folder.',
    resend: 'Resend code',
    resendCountdown: 'Resend code in {{seconds}} s',
    resent: 'We sent you a new code.',
    signIn: 'Sign in',
    confirm: 'Confirm',
  },
  onboarding: {
    step: 'Step {{stepNumber}} of {{stepCount}}',
    progressLabel: 'Account setup',
  },
  contactInfo: {
    title: 'About you',
    description: 'Tell us once, and it works with every operator.',
    nameLabel: 'Full name',
    phoneLabel: 'Phone (optional)',
    phoneHint: 'Only used to reach you about a ride.',
  },
  agreement: {
    title: 'Rental agreement',
    description: 'Version {{version}}. Read it, then sign at the end.',
    updated:
      'We’ve updated the agreement. Sign the new version to keep riding.',
    summary: {
      price:
        'You pay from unlock to lock, at the price shown. Pauses are free.',
      parking: 'Return the bike to a parking area. You confirm any fee first.',
      cancellation: 'Cancel a booking before it starts for a full refund.',
    },
    signatureLabel: 'Signature',
    signatureHint: 'Typing your full name counts as your signature.',
    consent: 'I have read and agree to the terms and rental agreement.',
    submit: 'Sign and continue',
    signedBy: 'Signed by',
    signedOn: 'Signed on',
    signedLanguage: 'Signed in',
    version: 'Version',
    newerVersion: 'The text below is a newer version.',
  },
  safety: {
    title: 'Ride safely',
    tipsTitle: 'Safety tips',
    next: 'Next',
    finish: 'Start riding',
    card: {
      helmet: {
        title: 'Wear a helmet',
        message:
          'It should sit level and snug, with the strap fastened. After dark, make sure your lights are on.',
      },
      brakes: {
        title: 'Check the bike first',
        message:
          'Squeeze both brakes, press the tires and set the seat. If anything feels wrong, report it and take another bike.',
      },
      trafficRules: {
        title: 'Follow the rules of the road',
        message:
          'Ride with traffic, stop at red lights and give way to people walking. E-bikes pull away fast, so start gently.',
      },
      parking: {
        title: 'Park with care',
        message:
          'Leave the bike upright in a parking area on the map. Keep sidewalks, ramps and doorways clear.',
      },
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your account stays as it is. Sign in again any time with a code from your email.',
    unsentDataMessage:
      'Feedback or photos from a ride haven’t been sent yet. If you sign out now, they’ll be lost.',
    confirm: 'Yes, sign out',
    unfinishedRide: {
      title: 'Finish your ride first',
      message:
        'You can sign out once your ride has ended and this phone has been online to send it.',
      confirm: 'OK',
    },
  },
  profile: {
    title: 'Profile',
    editLabel: 'Edit profile: {{name}}, {{email}}',
    paymentMethods: 'Payment methods',
    support: 'Support',
    privacy: 'Privacy',
  },
  editProfile: {
    title: 'Edit profile',
    emailLabel: 'Email',
    emailHint: 'For sign-in codes and receipts.',
    changeEmail: 'Change',
    saved: 'Profile saved.',
  },
  changeEmail: {
    title: 'Change email',
    introduction:
      'You sign in with {{email}}. Your rides, cards and wallet stay with your account when you change it.',
    label: 'New email',
    hint: 'We’ll send a code there to confirm that it’s yours.',
    changed: 'Email address changed.',
  },
  billingDetails: {
    title: 'Billing details',
    introduction:
      'These appear on all your receipts and statements, past ones too. Clear every field to remove them.',
    nameLabel: 'Name or company',
    addressLabel: 'Address (optional)',
    taxIdLabel: 'Tax or VAT ID (optional)',
    saved: 'Billing details saved.',
  },
  idCheck: {
    title: 'ID verification',
    requiredForRide: 'This fleet asks for ID before your first ride.',
    introduction:
      'One check works with every fleet. Only the reviewer sees these two photos, and we delete them afterwards.',
    frontLabel: 'Front of your ID',
    frontHint:
      'Driver’s license, ID card or passport. Show all four corners, without glare.',
    selfieLabel: 'Selfie',
    selfieHint:
      'Face the camera in good light, without sunglasses or a helmet.',
    submit: 'Submit for review',
    uploadStep: {
      front: 'Uploading photo 1 of 2',
      selfie: 'Uploading photo 2 of 2',
      submission: 'Sending for review',
    },
    backToBike: 'Back to the bike',
    pending: {
      badge: 'In review',
      title: 'We’re reviewing your ID',
      message:
        'You’ll get the result here and by email. Meanwhile you can ride with fleets that don’t ask for ID.',
    },
    verified: {
      badge: 'Verified',
      title: 'You’re verified',
      message:
        'This counts at every fleet that asks for ID. Your photos have been deleted.',
    },
    rejected: {
      badge: 'Try again',
      title: 'Your ID wasn’t accepted',
      message: 'Try again with new photos.',
    },
  },
  deletion: {
    title: 'Delete account',
    introduction:
      'This closes your account with every operator, and it can’t be undone.',
    walletLoss: 'You’ll lose the {{amount}} in your wallet.',
    unfinishedRide:
      'You can delete your account once your ride has ended and this phone has been online to send it.',
    submit: 'Delete my account',
    dialog: {
      title: 'Delete your account?',
      message: 'The account for {{email}} will be deleted for good.',
      confirm: 'Yes, delete it',
      cancel: 'Keep my account',
    },
    deleted: 'Your account has been deleted.',
  },
  notifications: {
    title: 'Alerts',
    unreadLabel: 'Alerts, unread',
    unreadBadge: 'New',
    openSettings: 'Notification settings',
    markAllRead: 'Mark all as read',
    empty: {
      title: 'No alerts yet',
      message: 'News about your rides, bookings and tickets shows up here.',
      action: 'Choose your alerts',
    },
  },
  notificationSettings: {
    title: 'Notifications',
    category: {
      ride: {
        label: 'Rides',
        description: 'Payments, reminders and shared rides',
      },
      booking: {
        label: 'Bookings',
        description: 'Invites, changes and reminders',
      },
      promotions: {
        label: 'Promotions',
        description: 'Offers and coupon codes',
      },
      support: {
        label: 'Support',
        description: 'Replies, reports and ID checks',
      },
    },
    note: 'During a ride, the notification with your timer and cost always shows. These switches don’t stop emails, such as invites, support replies and declined payments.',
    permission: {
      title: 'Notifications are off',
      message: 'Until you allow them, alerts show only inside the app.',
      allow: 'Allow notifications',
    },
  },
} as const;
