/** By the kind of notice. `wordNotice` fills in `what`, `who`, `when` and `amount`. */
export const notices = {
  headline: '{{title}} · {{club}}',
  someone: 'A player',
  refund: 'You get {{amount}} back.',
  mailFooter: 'Open Splitstep for the details.\n\n{{club}}',
  kinds: {
    reminder: { title: "You're playing soon", body: '{{what}}, {{when}}.' },
    invited: { title: '{{who}} invited you to play', body: '{{what}}, {{when}}. Are you in?' },
    guestAccepted: { title: '{{who}} is in', body: '{{what}}, {{when}}.' },
    guestDeclined: {
      title: "{{who}} can't make it",
      body: '{{what}}, {{when}}. Their place is free again.',
    },
    guestRemoved: { title: "You're no longer on a booking", body: '{{what}}, {{when}}.' },
    guestJoined: { title: '{{who}} joined the game', body: '{{what}}, {{when}}.' },
    bookingMoved: { title: '{{who}} moved your game', body: "It's now on {{what}}, {{when}}." },
    bookingCancelled: { title: 'Your game was cancelled', body: '{{what}}, {{when}} is off.' },
    bookingCancelledByClub: {
      title: 'The club cancelled your booking',
      body: '{{what}}, {{when}} is off.',
    },
    bookingCancelledWithPlan: {
      title: 'Your booking was cancelled',
      body: '{{what}}, {{when}} is off, since the membership that covered it has ended.',
    },
    shareRequested: {
      title: '{{who}} is splitting the cost',
      body: 'Your share of {{what}}, {{when}} is {{amount}}.',
    },
    sharePaid: { title: '{{who}} paid their share', body: '{{amount}} for {{what}}, {{when}}.' },
    shareRefunded: { title: 'Your share was refunded', body: '{{amount}} for {{what}}, {{when}}.' },
    slotFreed: {
      title: 'A court came free',
      body: '{{what}}, {{when}}. The first to book gets it.',
    },
    waitlistOffer: {
      title: 'A spot opened for you',
      body: 'Your spot in {{what}} is held until {{when}}.',
    },
    offerExpired: {
      title: 'Your offer expired',
      body: 'The place in {{what}} is no longer held for you.',
    },
    programCancelled: { title: 'The club cancelled a program', body: '{{what}} is off.' },
    renewalFailed: {
      title: "Your membership didn't renew",
      body: "We couldn't take the payment for {{what}}. Pay it in your wallet to keep it.",
    },
    planEnded: { title: 'Your membership has ended', body: '{{what}} is no longer active.' },
    orderReady: {
      title: 'Your order is ready',
      body: 'Pick it up at the club desk with code {{what}}.',
    },
    orderRefunded: { title: 'Your order was refunded', body: 'The club refunded order {{what}}.' },
    paymentRefunded: {
      title: 'Your card payment was refunded',
      body: 'We could no longer complete the purchase.',
    },
    memberOffer: { title: 'Member offer', body: '{{what}}' },
  },
};
