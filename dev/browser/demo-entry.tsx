import * as z from 'zod/mini'
import { mountApp } from './mount-app'
import { Panel } from './panel/Panel'

const computersSchema = z.array(z.object({ id: z.string(), name: z.string() }))

async function ask(method: 'GET' | 'POST', path: string): Promise<string> {
  const response = await fetch(`/demo/computers${path}`, { method })
  if (!response.ok) throw new Error(await response.text())
  return response.text()
}

async function demoCodes() {
  const computers = computersSchema.parse(JSON.parse(await ask('GET', '')))
  return computers.map(({ id, name }) => ({ name, read: () => ask('POST', `/${id}/invitation`) }))
}

void mountApp({ panel: <Panel />, codes: demoCodes })
