import { Refusal } from '@farnod/shared/schema'
import { LinkFault } from './link/daemon-link'

/** Whether a failed call is known to have had no effect. After any other failure, nobody knows. */
export function didNothing(error: unknown): error is Refusal | LinkFault {
  return error instanceof Refusal || (error instanceof LinkFault && error.code === 'not_sent')
}
