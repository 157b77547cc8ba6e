/** A start-up failure whose message is one sentence with the fix. Printed without a stack trace. */
export class SetupError extends Error {}
