import { matches, type Pattern } from '../wait'
import type { Entry } from './dialect'
import type { ModelRequest, Step } from './script'

type Script = { pattern: Pattern; steps: Step[]; title?: string }

const TITLE_LENGTH = 36

export const promptsIn = (entries: Entry[]) =>
  entries.flatMap((entry) => (entry.kind === 'prompt' ? [entry.text] : []))

const gist = (prompt: string) =>
  prompt.replace(/\s+/g, ' ').trim().slice(0, TITLE_LENGTH).toWellFormed()

/** Picks what the model does next from what a request says, never from the order of requests. */
export function createDirector() {
  const scripts: Script[] = []
  const restByCall = new Map<string, Step[]>()

  const scriptFor = (prompt: string) => scripts.findLast(({ pattern }) => matches(prompt, pattern))

  return {
    /** Plays `steps` for every prompt that matches. Of two scripts that do, the later wins. */
    script(pattern: Pattern, steps: Step[], options: { title?: string } = {}) {
      scripts.push({ pattern, steps, ...options })
    },

    resumeAfter: (callId: string, rest: Step[]) => void restByCall.set(callId, rest),

    stepsFor({ prompt, results }: ModelRequest, interrupted: boolean): Step[] {
      const rest = results.map(({ callId }) => restByCall.get(callId)).find(Boolean)
      if (prompt === null) return rest ?? []
      const script = scriptFor(prompt)
      if (script) return script.steps
      if (rest && !interrupted) return [{ say: "Noted. I'll work that in." }, ...rest]
      return [{ say: 'Understood. Nothing needs to change for that.' }]
    },

    titleFor(request: string): string {
      const prompt = /(?:<session>|\{"user":")\s*([^]*?)\s*(?:<\/session>|"\})/.exec(request)?.[1]
      return scriptFor(prompt ?? request)?.title ?? gist(prompt ?? request)
    },
  }
}
