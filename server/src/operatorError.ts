/** A problem that the operator can fix. The CLI prints its message alone, without a stack. */
export class OperatorError extends Error {}
