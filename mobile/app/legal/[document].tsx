export { LegalScreen as default } from '../../src/screens/legal/LegalScreen';
