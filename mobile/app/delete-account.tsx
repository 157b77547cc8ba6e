export { DeleteAccountScreen as default } from '../src/screens/deletion/DeleteAccountScreen';
