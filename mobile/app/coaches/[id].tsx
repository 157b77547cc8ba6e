export { CoachScreen as default } from '../../src/screens/coaches/CoachScreen';
