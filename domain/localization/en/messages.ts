export const messages = {
  emailCode: {
    subject: '{{code}} is your Anyspoke code',
    heading: 'Your code is {{code}}',
    signIn:
      'Enter it in the Anyspoke app to sign in. It works once and expires in {{minutes}} minutes.',
    emailChange:
      'Enter it in the Anyspoke app to confirm your new email address. It works once and expires in {{minutes}} minutes.',
    warning:
      'We will never ask you to share this code. If you didn’t ask for it, you can ignore this email.',
  },
} as const;
