import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { AGENT_NAMES } from '@farnod/shared/schema'
import { compare } from 'compare-versions'
import { errorCode } from '../../problem'
import { MIN_CLAUDE_VERSION } from '../agents/claude/version'
import { MIN_CODEX_VERSION } from '../agents/codex/version'

/** `absent` is something that the user may not need. */
export type Finding = { subject: string; verdict: 'ok' | 'absent' | 'problem'; text: string }

type Program = { name: string; command: [string, string]; minimum: string; source: string }

const PACKAGE_MANAGER = 'with your package manager'
const TOOLS: Program[] = [
  { name: 'tmux', command: ['tmux', '-V'], minimum: '3.2', source: PACKAGE_MANAGER },
  { name: 'git', command: ['git', '--version'], minimum: '2.31', source: PACKAGE_MANAGER },
  { name: 'curl', command: ['curl', '--version'], minimum: '7.50', source: PACKAGE_MANAGER },
]
const AGENTS: Program[] = [
  {
    name: AGENT_NAMES.claude,
    command: ['claude', '--version'],
    minimum: MIN_CLAUDE_VERSION,
    source: 'with `npm install -g @anthropic-ai/claude-code`',
  },
  {
    name: AGENT_NAMES.codex,
    command: ['codex', '--version'],
    minimum: MIN_CODEX_VERSION,
    source: 'with `npm install -g @openai/codex`',
  },
]

const VERSION_WAIT_MS = 15_000

async function checkProgram({ name, command, minimum, source }: Program): Promise<Finding> {
  const finding = (verdict: Finding['verdict'], text: string) => ({ subject: name, verdict, text })
  const [file, flag] = command
  let output = ''
  try {
    output = (await promisify(execFile)(file, [flag], { timeout: VERSION_WAIT_MS })).stdout
  } catch (error) {
    if (errorCode(error) === 'ENOENT')
      return finding('absent', `Not on PATH. Install it ${source}.`)
  }
  const version = output.match(/\d+\.\d+(\.\d+)?/)?.[0]
  if (!version) return finding('problem', `\`${file} ${flag}\` failed. Reinstall it ${source}.`)
  if (compare(version, minimum, '>=')) return finding('ok', version)
  return finding('problem', `${version} is too old. Update to ${minimum} or later ${source}.`)
}

/** It has no version flag that both systems know. */
async function checkPs(): Promise<Finding> {
  const run = promisify(execFile)('ps', ['-o', 'ppid=', '-p', String(process.pid)])
  return (await run.catch(() => null))
    ? { subject: 'ps', verdict: 'ok', text: 'Lists processes' }
    : { subject: 'ps', verdict: 'problem', text: `Install procps ${PACKAGE_MANAGER}.` }
}

/** Every tool is needed, and at least one of the agents. */
export async function checkPrograms(): Promise<Finding[]> {
  const [tools, agents] = await Promise.all([
    Promise.all([...TOOLS.map(checkProgram), checkPs()]),
    Promise.all(AGENTS.map(checkProgram)),
  ])
  const needed = (finding: Finding): Finding =>
    finding.verdict === 'absent' ? { ...finding, verdict: 'problem' } : finding
  const noAgent = agents.every(({ verdict }) => verdict === 'absent')
  return [...tools.map(needed), ...(noAgent ? agents.map(needed) : agents)]
}
