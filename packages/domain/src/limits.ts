// Text lengths count code points after `normalizeText`.
export const MIN_QUESTION_LENGTH = 10;
export const MAX_QUESTION_LENGTH = 1000;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 5;
export const MAX_OPTION_LENGTH = 120;
export const MAX_STAKES_LENGTH = 200;
export const MAX_NOTE_LENGTH = 500;
export const MAX_REQUEST_BYTES = 64 * 1024;

/** An advisor scores an option with an integer from 0 to this. */
export const MAX_ADVISOR_SCORE = 10;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_ATTEMPTS = 5;

/** How long the last advisor runs alone before the user may skip it. */
export const SKIP_ADVISOR_DELAY_MS = 10_000;
