export { ProgramScreen as default } from '../../src/screens/programs/ProgramScreen';
