import type { TimelineItem } from '@farnod/shared/schema'
import { countOf } from '@farnod/shared/text'

export type ToolCall = Extract<TimelineItem, { kind: 'tool' }>
export type ToolRun = { kind: 'run'; id: string; at: number; summary: string; open: boolean }
export type Row = TimelineItem | ToolRun

const times = (count: number) => ['once', 'twice'][count - 1] ?? `${count} times`

const PHRASES: Record<ToolCall['action'], (count: number) => string> = {
  read: (count) => `read ${countOf(count, 'file')}`,
  search: (count) => `searched ${times(count)}`,
  edit: (count) => `made ${countOf(count, 'edit')}`,
  run: (count) => `ran ${countOf(count, 'command')}`,
  fetch: (count) => `fetched ${countOf(count, 'page')}`,
  other: (count) => `used ${countOf(count, 'tool')}`,
}
const UNFINISHED = { running: 'pending', failed: 'failed', declined: 'not run' }

/** "Read 4 files, searched twice". Only a call that is done counts as having done its work. */
function summarise(calls: ToolCall[], besideCard: boolean): string {
  const done = new Map<ToolCall['action'], number>()
  const unfinished = new Map<keyof typeof UNFINISHED, number>()
  for (const { action, status } of calls) {
    if (status === 'done') done.set(action, (done.get(action) ?? 0) + 1)
    else unfinished.set(status, (unfinished.get(status) ?? 0) + 1)
  }
  return [
    ...[...done].map(([action, count]) => PHRASES[action](count)),
    ...[...unfinished].map(([status, count]) => {
      const noun = besideCard && status === 'running' ? 'other call' : 'call'
      return `${countOf(count, noun)} ${UNFINISHED[status]}`
    }),
  ]
    .join(', ')
    .replace(/^./, (first) => first.toUpperCase())
}

/**
 * Folds each run of tool calls to one row. An open run is followed by its calls. A call that is
 * `asked` about shows as its card instead.
 */
export function toRows(
  items: TimelineItem[],
  seams: string[],
  openRuns: ReadonlySet<string>,
  asked: ReadonlySet<string>,
): Row[] {
  const formerFirsts = new Set(seams)
  const rows: Row[] = []
  let calls: ToolCall[] = []
  items.forEach((item, index) => {
    if (item.kind !== 'tool') return void rows.push(item)
    calls.push(item)
    if (items[index + 1]?.kind === 'tool') return
    // A run keeps its id, and so its place and its fold, when an older page adds to its start.
    const id = `run ${(calls.filter((call) => formerFirsts.has(call.id)).pop() ?? calls[0])?.id}`
    const open = openRuns.has(id)
    const shown = calls.filter((call) => !asked.has(call.id))
    const last = shown[shown.length - 1]
    calls = []
    if (!last) return
    rows.push({ kind: 'run', id, at: last.at, summary: summarise(shown, asked.size > 0), open })
    if (open) shown.forEach((call) => rows.push(call))
  })
  return rows
}
