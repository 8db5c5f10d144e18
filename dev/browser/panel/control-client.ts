import * as z from 'zod/mini'
import { COMPUTERS_PATH, computerViewSchema, type Action } from '../../demo/control-api'
import type { CodeSource } from '../stand-ins/ScannerStandIn'

async function ask(path: string, init?: RequestInit): Promise<unknown> {
  const response = await fetch(COMPUTERS_PATH + path, init).catch(() => {
    throw new Error('The demo computers have stopped. Start them again with `npm run dev`.')
  })
  const body: unknown = await response.json()
  if (!response.ok) throw new Error(String(body))
  return body
}

let firstFingerprint: string | undefined

export async function listComputers() {
  const computers = z.array(computerViewSchema).parse(await ask(''))
  firstFingerprint ??= computers[0]?.fingerprint
  // This tab was left open from an earlier run.
  if (firstFingerprint !== computers[0]?.fingerprint) location.reload()
  return computers
}

export const act = (computerId: string, action: Action) =>
  ask(`/${computerId}/actions`, { method: 'POST', body: JSON.stringify(action) })

export const demoCodes: CodeSource = async () =>
  (await listComputers()).map(({ id, name }) => ({
    name,
    read: async () => JSON.stringify(await ask(`/${id}/invitation`, { method: 'POST' })),
  }))
