import type { Reason, Tier } from '@farnod/shared/schema'

/** What a request would do, in terms that belong to no agent. */
export type Action =
  | { kind: 'command'; command: string }
  | { kind: 'edit'; path: string; change: 'create' | 'modify' | 'delete' }
  | { kind: 'move'; from: string; to: string }
  | { kind: 'read'; path: string }
  | { kind: 'fetch'; url: string }
  | { kind: 'search' }
  | { kind: 'tool'; server: string; tool: string; input: unknown }
  /** Network access to one host, or with null to any. */
  | { kind: 'network'; host: string | null }
  /** Sandbox access to a path and all below it. */
  | { kind: 'access'; path: string; mode: 'read' | 'write' }
  | { kind: 'plan' }
  | { kind: 'question' }
  | { kind: 'unknown'; name: string }

/** What a "don't ask again" would admit from now on. */
export type Grant =
  /** Every command that starts with this shell text. */
  | { kind: 'prefix'; prefix: string }
  /** The same action again. */
  | { kind: 'repeat'; action: Action }
  /** Any call of one tool, or with null of any tool of that server. */
  | { kind: 'tool'; server: string; tool: string | null }
  | { kind: 'unbounded' }

/** Where a request would act. All paths are absolute. */
export type Place = {
  cwd: string
  projectRoot: string
  home: string
  /** Folders that guard the user wherever they lie: Farnod's state and the agents' config. */
  guardedFolders: string[]
}

/** Reasons come highest tier first. Spans index the command of the `command` action. */
export type Rating = { tier: Tier; reasons: Reason[] }
