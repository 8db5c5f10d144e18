import type { AgentKind } from '@farnod/shared/schema'

/** Holds a reply until the test opens it. `reached` settles once a reply waits at it. */
export type Gate = { open(): void; reached: Promise<void>; pass(): Promise<void> }

export function createGate(): Gate {
  let open = () => {}
  let reach = () => {}
  const opened = new Promise<void>((resolve) => (open = resolve))
  const reached = new Promise<void>((resolve) => (reach = resolve))
  return {
    open,
    reached,
    pass() {
      reach()
      return opened
    },
  }
}

/** A gate, or a number of milliseconds. */
export type Pause = Gate | number

/** Paths are absolute, or relative to the agent's folder. */
export type Call =
  /** Codex asks unless `ask` is false, and Claude Code by its own rules. `input` adds raw fields. */
  | { run: string; reason?: string; ask?: boolean; input?: object }
  | { read: string }
  | { write: string; content: string }
  /** `from` and `to` are whole lines. Claude Code wants the file read first. */
  | { edit: string; from: string; to: string }
  /** Any tool by its own name. For Codex, a string input makes it a custom tool's call. */
  | { tool: string; input: object | string; namespace?: string }

/** `stream` sends the text word by word, that many milliseconds apart. */
export type Say = { say: string | (string | Pause)[]; stream?: number }

export type Step =
  | Say
  | Call
  /** Calls in parallel. */
  | Call[]
  | { wait: Pause }
  /** An API error with this HTTP status. Claude Code retries a 429 or 5xx for minutes. */
  | { fail: number; message?: string }
  /** Decides how to go on from what the agent just sent, such as a tool's result. */
  | ((request: ModelRequest) => Step[])

export type ToolResult = { callId: string; text: string; failed: boolean }

export type ModelRequest = {
  agent: AgentKind
  /** What the user said since the model's last reply, if anything. */
  prompt: string | null
  /** All that the user said in this conversation. */
  prompts: string[]
  /** The results of the calls in the model's last reply. */
  results: ToolResult[]
  /** The JSON as it was sent. */
  raw: string
}

export type Part = Say | Call | { wait: Pause }
export type Reply = { parts: Part[]; rest: Step[] } | { fail: number; message?: string }

/** One reply runs up to its first calls, whose results the agent brings back for the rest. */
export function takeReply(steps: Step[], request: ModelRequest): Reply {
  const rest = [...steps]
  const parts: Part[] = []
  for (let step = rest.shift(); step; step = rest.shift()) {
    if (typeof step === 'function') rest.unshift(...step(request))
    else if ('fail' in step) return step
    else if ('say' in step || 'wait' in step) parts.push(step)
    else return { parts: parts.concat(step), rest }
  }
  return { parts: parts.some((part) => 'say' in part) ? parts : [...parts, { say: 'Done.' }], rest }
}
