export { BookingsScreen as default } from '../../src/screens/bookings/BookingsScreen';
