export { ClubsScreen as default } from '../src/screens/clubs/ClubsScreen';
