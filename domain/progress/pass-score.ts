/** A line below this score is offered for retry; a session below it resets its review interval. */
export const PASS_SCORE = 70;
