import { acceptOffer, enroll } from '../services/programs/enroll';
import { getProgram, listPrograms } from '../services/programs/reads';
import { previewWithdrawal, withdraw } from '../services/programs/withdraw';
import { listStandings } from '../services/standings/standings';

export const programHandlers = {
  listPrograms,
  getProgram,
  listStandings,
  enroll,
  acceptOffer,
  previewWithdrawal,
  withdraw,
};
