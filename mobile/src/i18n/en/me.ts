export const me = {
  atClub: 'At {{club}}',
  editDetails: 'Edit your details',
  account: 'Account',
  profile: {
    title: 'Profile',
    summary: 'Name, phone and language',
    name: 'Name',
    nameMissing: 'Enter your name.',
    phone: 'Phone (optional)',
    phoneHint: 'Other members never see it.',
    phoneNotValid: 'Enter a number like +1 555 010 0199, or leave it empty.',
    emailHint: 'You sign in with this address.',
    saved: 'Profile saved',
  },
  notificationsSummary: 'Reminders, waitlist and offers',
  language: {
    title: 'Language',
    en: 'English',
    es: 'Español',
    hint: 'Also used for your e-mails and notifications.',
  },
  discard: {
    title: 'Discard your changes?',
    message: "They haven't been saved.",
    confirm: 'Discard',
    keep: 'Keep editing',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      "Your bookings and credit stay in your account. To come back, you'll need a code sent to {{email}}.",
  },
};
