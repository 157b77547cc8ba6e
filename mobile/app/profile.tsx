export { ProfileScreen as default } from '../src/screens/me/ProfileScreen';
