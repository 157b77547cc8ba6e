export const status = {
  offline: 'Offline',
  offlineSince: 'Offline — last updated {{time}}',
  offlineSinceDay: 'Offline — last updated {{time}}, {{date}}',
  reconnecting: 'Reconnecting…',
  offlineTitle: "You're offline",
  offlineMessage: "This will load as soon as you're back online.",
  notFoundTitle: "This isn't available",
  notFoundMessage: 'It was removed, or belongs to another club.',
  goHome: 'Go to Home',
  unreachable: "Can't reach the server. Check your connection.",
  unexpected: "That didn't work. Try again.",
};
