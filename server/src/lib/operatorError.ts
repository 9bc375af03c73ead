/** A fault that whoever runs the server can fix: printed as a message, without a stack. */
export class OperatorError extends Error {}
