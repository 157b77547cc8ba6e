export { RescheduleScreen as default } from '../../../src/screens/bookings/RescheduleScreen';
