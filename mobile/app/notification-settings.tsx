export { NotificationSettingsScreen as default } from '../src/screens/notifications/NotificationSettingsScreen';
