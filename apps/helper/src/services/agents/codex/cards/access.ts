import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import * as z from 'zod/mini'
import type { Action } from '../../../risk/subject'

const pathSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('path'), path: z.string() }),
  z.object({ type: z.literal('glob_pattern'), pattern: z.string() }),
  z.object({
    type: z.literal('special'),
    value: z.object({
      kind: z.enum(['root', 'project_roots', 'tmpdir', 'slash_tmp']),
      subpath: z.nullish(z.string()),
    }),
  }),
])

/** Strict, because access of a kind that the card can't show must not be granted from it. */
export const permissionsSchema = z.strictObject({
  network: z.nullish(z.strictObject({ enabled: z.nullish(z.boolean()) })),
  fileSystem: z.nullish(
    z.strictObject({
      read: z.nullish(z.array(z.string())),
      write: z.nullish(z.array(z.string())),
      globScanMaxDepth: z.nullish(z.number()),
      entries: z.nullish(
        z.array(z.strictObject({ path: pathSchema, access: z.enum(['read', 'write', 'deny']) })),
      ),
    }),
  ),
})

const VERBS = { read: 'Read', write: 'Write to', deny: 'No access to' }

function locate(place: z.infer<typeof pathSchema>, cwd: string): { shown: string; path: string } {
  if (place.type === 'path') return { shown: place.path, path: resolve(cwd, place.path) }
  if (place.type === 'glob_pattern') {
    const parts = place.pattern.split('/')
    const wild = parts.findIndex((part) => /[*?[{]/.test(part))
    const fixed = wild < 0 ? parts : [...parts.slice(0, wild), '']
    return { shown: place.pattern, path: resolve(cwd, fixed.join('/')) }
  }
  const folders = { root: '/', project_roots: cwd, tmpdir: tmpdir(), slash_tmp: '/tmp' }
  const path = join(folders[place.value.kind], place.value.subpath ?? '')
  return { shown: path, path }
}

/** Sandbox access, as one line and one action for each thing that it opens. */
export function describeAccess(
  { network, fileSystem }: z.infer<typeof permissionsSchema>,
  cwd: string,
): { text: string; actions: Action[] } {
  const listed = (['read', 'write'] as const).flatMap((access) =>
    (fileSystem?.[access] ?? []).map((path) => ({ access, path: { type: 'path', path } as const })),
  )
  // The lists repeat the entries, for older clients.
  const lines = new Map<string, Action[]>()
  if (network?.enabled) lines.set('Reach the network', [{ kind: 'network', host: null }])
  for (const { access: mode, path: place } of [...listed, ...(fileSystem?.entries ?? [])]) {
    const { shown, path } = locate(place, cwd)
    lines.set(`${VERBS[mode]} ${shown}`, mode === 'deny' ? [] : [{ kind: 'access', path, mode }])
  }
  return { text: [...lines.keys()].join('\n'), actions: [...lines.values()].flat() }
}
