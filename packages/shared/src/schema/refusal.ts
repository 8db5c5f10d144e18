export const REFUSAL_CODES = [
  'bad_request',
  'unknown_call',
  'not_found',
  'stale',
  'closed',
  'not_offered',
  'unavailable',
  'read_only',
  'check_needed',
  'too_large',
  'too_many',
  'failed',
] as const
type RefusalCode = (typeof REFUSAL_CODES)[number]

/** The helper's "no" to a call. Nothing was done, and the message is written for people. */
export class Refusal extends Error {
  readonly code: RefusalCode

  constructor(code: RefusalCode, message: string) {
    super(message)
    this.code = code
  }
}
