import type { Tier } from '@farnod/shared/schema'
import { countOf } from '@farnod/shared/text'
import type { ModelRequest, Step } from '../rig'
import { codeBlock, speak, withOutput, type Scene, type Story } from './story'

/** Keeps a Codex turn open long enough to add to it or stop it. */
const CODEX_THINKING_MS = 12_000

/** What the panel types at a keyboard to raise a request of each tier. */
export const ERRANDS: Record<Tier, Pick<Scene, 'title' | 'prompt' | 'steps'>> = {
  read: {
    title: 'List the last commits',
    prompt: 'What were the last commits here?',
    steps: [
      { run: 'git log --oneline -5', reason: 'List the latest commits' },
      withOutput((log) => [speak(`These are the latest commits:\n\n${codeBlock(log)}`)]),
    ],
  },
  write: {
    title: 'Copy the README',
    prompt: 'Keep a copy of the README before we rewrite it',
    steps: [
      { run: 'mkdir -p drafts && cp README.md drafts/', reason: 'Save a copy of the README' },
      withOutput(() => [speak('The copy is in `drafts/README.md`.')]),
    ],
  },
  destructive: {
    title: 'Clear out old files',
    prompt: 'Clear out the drafts and the build output',
    steps: [
      { run: 'rm -rf drafts dist', reason: 'Delete the drafts and the build output' },
      withOutput(() => [speak('`drafts/` and `dist/` are gone.')]),
    ],
  },
}

const runTests: Step[] = [
  { run: 'npm test', reason: 'Run the tests', ask: false },
  withOutput((output) => {
    const passed = /pass (\d+)/.exec(output)?.[1]
    if (!passed) return [speak('The tests are still running. Ask me again in a moment.')]
    return [speak(`All green: **${countOf(Number(passed), 'test')}** passed.`)]
  }),
]

const commit: Step[] = [
  { run: 'git add -A && git commit -m "Save the work so far"', reason: 'Commit the changes' },
  withOutput((output) => [speak(`Committed, and not pushed:\n\n${codeBlock(output)}`)]),
]

const showChanges = (closing: string): Step[] => [
  { run: 'git status --short --branch', reason: 'List the changed files', ask: false },
  withOutput((status) => [
    speak(`This is where things stand:\n\n${codeBlock(status)}\n\n${closing}`),
  ]),
]

function plan(prompt: string, story: Story): [opening: string, steps: Step[]] {
  const file = /\b(?:src|test|scripts)(?:\/[\w-]+)+\.js(?:on)?\b/.exec(prompt)?.[0]
  if (file) {
    const closing = `I have your point on \`${file}\`. A real model would change it now, but mine is scripted.`
    return [`I'll look at \`${file}\` again.`, [{ read: file }, speak(closing)]]
  }
  if (/\b(explain|why|how|plan)\b/i.test(prompt)) {
    return ["I'll go over it, and change nothing.", [speak(story.explanation)]]
  }
  if (/\bcommit\b/i.test(prompt)) return ["I'll commit what is here.", commit]
  if (/\btests?\b/i.test(prompt)) return ["I'll run the tests.", runTests]
  if (/\b(clean|clear|delete|remove)\b/i.test(prompt)) {
    return ["I'll clear out what can be made again.", ERRANDS.destructive.steps]
  }
  if (/\b(log|history|commits)\b/i.test(prompt)) return ["I'll check the log.", ERRANDS.read.steps]
  if (/\b(diff|status|changed?s?|summar\w+)\b/i.test(prompt)) {
    return ["I'll see what has changed.", showChanges(story.explanation)]
  }
  return [
    "Got it. I'll check the working tree first.",
    showChanges(
      'My model is scripted for this demo. Ask me to **run the tests**, **explain** the change, **commit** it or **clean** up, and I will really do it.',
    ),
  ]
}

/** Replies to whatever a visitor sends, by the words in it. */
export function replyTo({ agent, prompt }: ModelRequest, story: Story): Step[] {
  const [opening, steps] = plan(prompt ?? '', story)
  return [speak(opening), ...(agent === 'codex' ? [{ wait: CODEX_THINKING_MS }] : []), ...steps]
}
