export const notifications = {
  channelName: 'Club updates',
  switchedClub: 'Switched to {{club}}.',
  inbox: {
    title: 'Inbox',
    new: 'New',
    unreadCount_one: '{{count}} unread',
    unreadCount_other: '{{count}} unread',
    emptyTitle: 'Nothing here yet',
    emptyMessage: 'Reminders, invites and offers from all your clubs arrive here.',
  },
  settings: {
    title: 'Notifications',
    open: 'Notification settings',
    heading: 'Notify me about',
    reminders: { title: 'Reminders', description: '24 hours and 2 hours before you play' },
    waitlist: { title: 'Waitlist', description: 'When a spot or a court opens for you' },
    offers: { title: 'Offers', description: 'Member offers from your clubs' },
    footnote:
      'Invites and changes to your bookings or payments are always sent. Everything also arrives in your inbox.',
  },
  permission: {
    title: 'Notifications are off',
    homeMessage: 'Your reminders show here instead.',
    settingsMessage: 'Allow them on this phone to get alerts.',
    waitlistMessage: 'Allow them to hear when a spot opens.',
    turnOn: 'Turn on',
    openSettings: 'Settings',
  },
  reminders: { title: 'Reminders', manage: 'Manage', startsIn: 'You play in {{duration}}' },
  announcements: {
    title: 'From the club',
    kinds: { news: 'Club news', offer: 'Member offer' },
    missingTitle: "This post isn't available",
    missingMessage: "The club's latest news and offers are on Home.",
  },
};
