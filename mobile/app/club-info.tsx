export { ClubInfoScreen as default } from '../src/screens/clubs/ClubInfoScreen';
