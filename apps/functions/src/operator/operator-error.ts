/** A mistake in the command's arguments. Its message needs no stack trace. */
export class OperatorError extends Error {}
