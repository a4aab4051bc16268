/** A condition that the operator must correct. It is printed without a stack trace. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}
