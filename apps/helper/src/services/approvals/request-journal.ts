import { join } from 'node:path'
import { approvalSchema, isClosed, type Approval } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { Journal } from '../../storage/journal'
import { progressSchema } from './progress'

const requestSchema = z.object({
  id: z.string(),
  /** The adapter's name for the prompt. */
  key: z.string(),
  memo: z.nullable(z.string()),
  conversationId: z.string(),
  asked: z.omit(approvalSchema, { id: true, state: true }),
  progress: progressSchema,
})
export type Request = z.infer<typeof requestSchema>

export function isOpen(request: Request): boolean {
  return !isClosed(request.progress.state)
}

export function toApproval({ id, asked, progress }: Request): Approval {
  return { id, ...asked, state: progress.state }
}

export function openRequestJournal(stateFolder: string): Journal<Request> {
  return new Journal(join(stateFolder, 'requests'), requestSchema, (request) => !isOpen(request))
}
