// SQL conditions on a row of `sessions`.

export const HAS_ATTEMPTS = 'EXISTS (SELECT 1 FROM line_attempts WHERE session_id = sessions.id)';

export const IS_FULL_COMPLETION = "session_type = 'full' AND status = 'completed'";

/** Equals the condition of the `sessions_best_by_*` partial indexes, so that SQLite uses them. */
export const COUNTS_FOR_BEST_SCORE = "session_type = 'full' AND is_fully_scored = 1";
