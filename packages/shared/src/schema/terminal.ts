import { emptySchema, sessionRefSchema } from './basics'

export const terminalCalls = {
  'terminal.attach': { params: sessionRefSchema, result: emptySchema, lane: 'bulk' },
  'terminal.keys': { params: sessionRefSchema, result: emptySchema, lane: 'urgent', timely: true },
} as const

export const terminalEvents = {
  'terminal.data': { data: sessionRefSchema, lane: 'bulk' },
} as const
