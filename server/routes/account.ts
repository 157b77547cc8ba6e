import { getMe, updateMe } from '../services/accounts/profile';
import { refreshTokens, signOut } from '../services/accounts/sessions';
import { requestCode, verifyCode } from '../services/accounts/signIn';
import {
  previewDeletion,
  requestDeletion,
  withdrawDeletion,
} from '../services/departures/deletionRequests';

export const accountHandlers = {
  requestCode,
  verifyCode,
  refreshTokens,
  signOut,
  getMe,
  updateMe,
  previewDeletion,
  requestDeletion,
  withdrawDeletion,
};
