import type { ApprovalBody } from '@farnod/shared/schema'
import { showValue } from '../tools'
import type { PermissionRequest } from './request'

type Detail = ApprovalBody['details'][number]

const SWITCHES = new Map<string, Detail>([
  ['run_in_background', { label: 'Runs', text: 'In the background, also after the turn ends' }],
  ['dangerouslyDisableSandbox', { label: 'Sandbox', text: 'Off for this command' }],
  ['replace_all', { label: 'Replaces', text: 'Every match in the file' }],
])

function labelFor(key: string): string {
  const words = key.replace(/_|(?<=[a-z])(?=[A-Z])/g, ' ').trim()
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase()
}

function describeInput(key: string, value: unknown): Detail[] {
  const known = SWITCHES.get(key)
  if (known && typeof value === 'boolean') return value ? [known] : []
  if (key === 'timeout' && typeof value === 'number') {
    return [{ label: 'Time limit', text: `${value / 1000} s` }]
  }
  return [{ label: labelFor(key), text: showValue(value) }]
}

/** Who asks, and every input that the card doesn't show elsewhere, known or not. */
export function detailsOf(request: PermissionRequest, shown: string[]): Detail[] {
  const inputs = Object.entries(request.tool_input)
    .filter(([key]) => !shown.includes(key))
    .flatMap(([key, value]) => describeInput(key, value))
  if (!request.agent_id) return inputs
  const kind = request.agent_type ? ` (${request.agent_type})` : ''
  return [{ label: 'Asked by', text: `A sub-agent${kind}` }, ...inputs]
}
