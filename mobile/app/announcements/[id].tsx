export { AnnouncementScreen as default } from '../../src/screens/announcements/AnnouncementScreen';
