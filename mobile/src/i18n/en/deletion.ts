export const deletion = {
  title: 'Delete account',
  summary: 'See what happens before you decide',
  request: 'Request deletion',
  keepAccount: 'Keep my account',
  readNotice: 'Read the deletion notice',
  noEffects: 'You have no bookings of your own or balances at any club.',
  steps: {
    title: 'What happens',
    requestTitle: 'Right away',
    requestMessage:
      "Your bookings are cancelled under each club's policy, you leave friends' games, renewals stop, and you're signed out everywhere.",
    erasureTitle: 'Within {{days}} days',
    erasureMessage:
      'Your name, e-mail and phone number are erased. Until then, sign in to change your mind.',
  },
  effect: {
    booking: 'Will be cancelled',
    share: 'Your {{amount}} share comes back only if someone else pays it',
    program: 'You give up your spot',
    plan: "Won't renew",
    sessions_one: '{{count}} session',
    sessions_other: '{{count}} sessions',
    credit: 'Club credit',
    settlement:
      "Credit and packs aren't paid out automatically. We tell support what is left to settle with you.",
  },
  refund: {
    card: '{{amount}} back to your card',
    credit: '{{amount}} back as credit',
    pack: 'Session back to your pack',
    none: 'No refund',
  },
  confirm: {
    title: 'Delete your account?',
    message: "Cancelled bookings and program spots won't come back, even if you change your mind.",
    action: 'Delete my account',
  },
  result: {
    requested: "Deletion requested. You've been signed out everywhere.",
    previewChanged: 'Your bookings or refunds have changed. Check them, then ask again.',
  },
  pending: {
    overline: 'Deletion requested',
    title: 'Your account will be erased by {{date}}',
    message: 'Changed your mind? You can still keep it.',
    keptTitle: 'What comes back',
    keptMessage: 'Your clubs, your history, and any credit or packs you still hold.',
    cancelledTitle: "What doesn't",
    cancelledMessage: 'Cancelled bookings and program spots. Auto-renew stays off.',
    withdrawn: "Welcome back. Your account won't be deleted.",
  },
};
