// What both a form and the server's schemas check, kept free of zod for the app's sake.

export const LANGUAGES = ['en', 'es'] as const;
export const SPORTS = ['padel', 'pickleball', 'tennis'] as const;
export const BOOKING_TYPES = ['court', 'lesson', 'ballMachine'] as const;
export const GAME_LEVELS = ['any', 'beginner', 'intermediate', 'advanced'] as const;

export const SLOT_MINUTES = 30;
export const DURATIONS = [30, 60, 90] as const;
export const HOLD_MINUTES = 5;
export const PAGE_SIZE = 30;
/** Time between a deletion request and the erasure of personal data. */
export const ERASURE_DELAY_DAYS = 30;

export const CODE_LENGTH = 6;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_NAME_LENGTH = 80;
export const MAX_SEARCH_LENGTH = 80;
export const MAX_GAME_NOTE_LENGTH = 140;
export const MAX_ORDER_LINES = 30;
export const MAX_LINE_QUANTITY = 99;
export const MAX_RESTORED_RECEIPTS = 20;
/** In minor units; fits PostgreSQL's integer. */
export const MAX_AMOUNT = 1_000_000_000;

/** One plain address: nothing that a mail header would read as a name, a list or a comment. */
export const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[\p{L}\d-]+(\.[\p{L}\d-]+)+$/u;
export const PHONE_PATTERN = /^\+?[ ().-]{0,3}(\d[ ().-]{0,3}){6,15}$/;

/** The app's bundle id, which Apple needs on every push, and its Android channel. */
export const APP_ID = 'app.splitstep';
export const PUSH_CHANNEL = 'club';

export const LIVE_BEAT_SECONDS = 20;
export const liveCloseCodes = { unauthenticated: 4401, notAMember: 4403, overLimit: 4429 } as const;
