export { InboxScreen as default } from '../src/screens/notifications/InboxScreen';
