export { MeScreen as default } from '../../src/screens/me/MeScreen';
