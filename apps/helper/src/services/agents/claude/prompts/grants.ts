import { resolve } from 'node:path'
import * as z from 'zod/mini'
import type { Action, Grant } from '../../../risk/subject'
import { parseMcpName } from '../tools'
import type { PermissionRequest } from './request'

const DURATIONS = {
  session: 'until the session ends',
  localSettings: 'in this project from now on (.claude/settings.local.json)',
  projectSettings: 'for everyone in this project from now on (.claude/settings.json)',
  userSettings: 'in every project from now on (your Claude Code settings)',
}
const destination = z.enum(['session', 'localSettings', 'projectSettings', 'userSettings'])
const ruleSchema = z.object({ toolName: z.string(), ruleContent: z.optional(z.string()) })

// Parsing drops unknown fields, so that nothing is sent back that the scope doesn't describe.
const updateSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('addRules'),
    rules: z.array(ruleSchema).check(z.minLength(1)),
    behavior: z.literal('allow'),
    destination,
  }),
  z.object({ type: z.literal('addDirectories'), directories: z.array(z.string()), destination }),
  z.object({ type: z.literal('setMode'), mode: z.literal('acceptEdits'), destination }),
])
type Update = z.infer<typeof updateSchema>

export type StandingGrant = { label: string; scope: string; grants: Grant[]; update: Update }
type Admitted = { what: string; grant: Grant }

export const ACCEPT_EDITS: Update = { type: 'setMode', mode: 'acceptEdits', destination: 'session' }

const UNBOUNDED: Grant = { kind: 'unbounded' }
const repeat = (action: Action): Grant => ({ kind: 'repeat', action })
const writeAccess = (path: string) => repeat({ kind: 'access', path, mode: 'write' })
const code = (text: string) => `\`${text}\``
const list = (parts: string[]) => new Intl.ListFormat('en-GB').format(parts)

function admitCommands(pattern = '*'): Admitted {
  const [start = '', ...rest] = pattern.split(/:?\*/)
  if (rest.length === 0) {
    return { what: code(start), grant: repeat({ kind: 'command', command: start }) }
  }
  const prefix = start.trimEnd()
  const wholeWords = /^[^*]+[ :]\*/.test(pattern)
  const grant: Grant = wholeWords ? { kind: 'prefix', prefix } : UNBOUNDED
  return { what: pattern === '*' ? 'any command' : code(pattern.replace(/:\*$/, ' *')), grant }
}

function admit({ toolName, ruleContent }: z.infer<typeof ruleSchema>): Admitted {
  if (toolName === 'Bash') return admitCommands(ruleContent)

  const mcp = parseMcpName(toolName)
  if (mcp && !ruleContent) {
    const tool = mcp.tool ? `the tool ${mcp.tool}` : 'any tool'
    return { what: `${tool} of ${mcp.server} with any arguments`, grant: { kind: 'tool', ...mcp } }
  }
  const host = ruleContent?.match(/^domain:([^*]+)$/)?.[1]
  if (toolName === 'WebFetch' && host) {
    return { what: `fetching anything from ${host}`, grant: repeat({ kind: 'network', host }) }
  }
  const path = ruleContent?.match(/^\/(\/[^*]+)\/\*\*$/)?.[1]
  if (toolName === 'Read' && path) {
    const grant = repeat({ kind: 'access', path, mode: 'read' })
    return { what: `reading anything in ${path}`, grant }
  }
  if (toolName === 'Edit' && path) {
    return { what: `editing anything in ${path}`, grant: writeAccess(path) }
  }
  if (toolName === 'WebSearch' && !ruleContent) {
    return { what: 'any web search', grant: repeat({ kind: 'search' }) }
  }
  const which = ruleContent ? ` that matches ${code(ruleContent)}` : ''
  return { what: `any use of ${toolName}${which}`, grant: UNBOUNDED }
}

function describe(update: Update, root: string): Omit<StandingGrant, 'update'> | null {
  switch (update.type) {
    case 'addRules': {
      const admitted = update.rules.map(admit)
      return {
        label: "Allow and don't ask again",
        scope: list(admitted.map(({ what }) => what)),
        grants: admitted.map(({ grant }) => grant),
      }
    }
    case 'addDirectories': {
      const folders = update.directories.map((folder) => resolve(root, folder))
      // Claude Code also suggests the folder that it works in already, which would change nothing.
      if (folders.every((folder) => `${folder}/`.startsWith(`${root}/`))) return null
      return {
        label: 'Allow and add the folder',
        scope: `${list(folders)} as a working folder, which it uses as freely as the project's own,`,
        grants: folders.map(writeAccess),
      }
    }
    case 'setMode':
      return {
        label: 'Allow and accept edits',
        scope: 'edits, and commands such as mv and rm, in its working folders',
        grants: [writeAccess(root), { kind: 'prefix', prefix: 'rm' }],
      }
  }
}

/** One for each of Claude Code's suggestions. One that can't be described in full isn't offered. */
export function standingGrants(request: PermissionRequest, suggestions: unknown[]) {
  return suggestions.flatMap((suggestion): StandingGrant[] => {
    const update = updateSchema.safeParse(suggestion).data
    const grant = update && describe(update, request.session_root_dir ?? request.cwd)
    if (!update || !grant) return []
    const { permission_mode: mode } = request
    const leaves = update.type === 'setMode' && (mode === 'auto' || mode === 'plan')
    const scope = `Allows ${grant.scope} ${DURATIONS[update.destination]}.`
    return [{ ...grant, scope: leaves ? `${scope} Turns ${mode} mode off.` : scope, update }]
  })
}
