import { getAvailability } from '../services/availability/availability';
import { listSuggestions } from '../services/availability/suggestions';
import { cancelBooking, previewCancel } from '../services/bookings/cancel';
import { createBooking } from '../services/bookings/create';
import { addGuests, removeGuest, replyToInvite } from '../services/bookings/friends';
import { searchMembers } from '../services/bookings/members';
import { rescheduleBooking } from '../services/bookings/move';
import { closeGame, joinOpenGame, listOpenGames, openGame } from '../services/bookings/openGames';
import { getBooking, listBookings } from '../services/bookings/read';
import { splitCost, takeShare } from '../services/bookings/shares';
import {
  createSlotAlert,
  listSlotAlerts,
  removeSlotAlert,
} from '../services/slotAlerts/slotAlerts';

export const bookingHandlers = {
  getAvailability,
  listSuggestions,
  createBooking,
  listBookings,
  getBooking,
  previewCancel,
  cancelBooking,
  rescheduleBooking,
  searchMembers,
  addGuests,
  removeGuest,
  replyToInvite,
  splitCost,
  takeShare,
  openGame,
  closeGame,
  listOpenGames,
  joinOpenGame,
  listSlotAlerts,
  createSlotAlert,
  removeSlotAlert,
};
