/** Each refusal's code, with its HTTP status and English message. */
export type ProblemTable = Record<string, readonly [status: number, message: string]>;

export const commonProblems = {
  unreadable: [400, 'The request could not be read'],
  signed_out: [401, 'Please sign in again'],
  forbidden: [403, 'You do not have access to this'],
  not_found: [404, 'Not found'],
  id_taken: [409, 'This id belongs to another record'],
  conflict: [409, 'Someone else changed this at the same moment'],
  too_large: [413, 'This is too large to send'],
  too_many_tries: [429, 'Too many tries. Wait a few minutes and try again'],
  server_fault: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The server cannot use its database just now. Try again shortly'],
  required: [422, 'This is required'],
  invalid: [422, 'This is not valid'],
  too_long: [422, 'This is too long'],
  out_of_range: [422, 'This is out of range'],
  unprintable: [422, 'This has characters that cannot be stored'],
  bad_date: [422, 'This is not a valid date'],
  bad_cursor: [422, 'This cursor is not valid'],
  in_future: [422, 'This cannot be in the future'],
  amount_out_of_range: [422, 'Enter whole rupiah from 1 to 1,000,000,000'],
} as const satisfies ProblemTable;
