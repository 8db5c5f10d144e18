import type { AgentKind } from '@farnod/shared/schema'
import type { Files, Gate, Step } from '../rig'

/** A session as the visitor finds it. */
export type Scene = {
  agent: AgentKind
  title: string
  prompt: string
  steps: Step[]
  /** On the screen once the scene is set. Any request before that is allowed at the keyboard. */
  until: string
  /** Lets other scenes go on once this one is set. */
  opens?: Gate
}

export type Story = {
  /** Its committed files are in projects/. */
  project: string
  uncommitted?: Files
  /** The reply to a question about the work. */
  explanation: string
  scenes: Scene[]
}

const WORD_MS = 45

export const speak = (text: string): Step => ({ say: text, stream: WORD_MS })

export const codeBlock = (text: string, language = '') =>
  `\`\`\`${language}\n${text.trimEnd()}\n\`\`\``

/** Goes on from what the last command printed, unless it was denied or failed. */
export function withOutput(next: (output: string) => Step[]): Step {
  return ({ results: [result] }) => {
    const output = result?.text.replace(/^[^]*?^Output:\n/m, '') ?? ''
    if (!result?.failed) return next(output)
    return /^(Exit code|Process exited)/m.test(result.text)
      ? [speak(`That failed, so I stopped here:\n\n${codeBlock(output.trim().slice(0, 500))}`)]
      : [speak("Understood, I won't run that. Nothing has changed. How would you like to go on?")]
  }
}
