export { ConfirmationScreen as default } from '../../../src/screens/bookings/ConfirmationScreen';
