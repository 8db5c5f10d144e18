import type { Approval, Project, Session } from '@farnod/shared/schema'

export type MachineFleet = {
  id: string
  name: string
  reachable: boolean
  sessions: Session[]
  /** The open ones. */
  requests: Approval[]
}

export type Entry = {
  session: Session
  /** The one that has waited longest. */
  request: Approval | undefined
  requestCount: number
  waitingSince: number | null
}

export type FleetItem = { machineId: string } & (
  | { type: 'machine'; name: string; isEmpty: boolean }
  | { type: 'project'; project: Project; machineName: string; sharesName: boolean }
  | ({ type: 'session'; isLast: boolean } & Entry)
)

export function entriesOf({ sessions, requests }: MachineFleet): Entry[] {
  const entries = new Map<string, Entry>()
  for (const session of sessions) {
    // An agent can wait on a dialog of its own, which is no request.
    const waitingSince = session.state === 'waiting' ? session.updatedAt : null
    entries.set(session.id, { session, request: undefined, requestCount: 0, waitingSince })
  }
  for (const request of requests) {
    const entry = entries.get(request.sessionId)
    if (!entry) continue
    entry.requestCount += 1
    if (entry.request && entry.request.openedAt <= request.openedAt) continue
    entry.request = request
    entry.waitingSince = request.openedAt
  }
  return [...entries.values()]
}

const NEVER = Number.MAX_SAFE_INTEGER
const STATE_ORDER = ['waiting', 'running', 'idle', 'ended']

const waitOf = (entry: Entry | undefined) => entry?.waitingSince ?? NEVER

/** A running session is placed by its turn's start, so that rows hold still while it works. */
function compareEntries(a: Entry, b: Entry): number {
  const activeAt = ({ session }: Entry) => session.turnStartedAt ?? session.updatedAt
  return (
    waitOf(a) - waitOf(b) ||
    STATE_ORDER.indexOf(a.session.state) - STATE_ORDER.indexOf(b.session.state) ||
    activeAt(b) - activeAt(a)
  )
}

type ProjectGroup = { project: Project; first: Entry; entries: Entry[] }

function projectsOf(fleet: MachineFleet): ProjectGroup[] {
  const groups = new Map<string, ProjectGroup>()
  for (const entry of entriesOf(fleet).sort(compareEntries)) {
    const { project } = entry.session
    const group = groups.get(project.id) ?? { project, first: entry, entries: [] }
    group.entries.push(entry)
    groups.set(project.id, group)
  }
  const isOver = ({ first }: ProjectGroup) => Number(first.session.state === 'ended')
  const nameOf = ({ project }: ProjectGroup) => `${project.name.toLowerCase()} ${project.path}`
  return [...groups.values()].sort(
    (a, b) =>
      waitOf(a.first) - waitOf(b.first) ||
      isOver(a) - isOver(b) ||
      (nameOf(a) < nameOf(b) ? -1 : 1),
  )
}

function itemsOf({ id: machineId, name }: MachineFleet, projects: ProjectGroup[]): FleetItem[] {
  const nameCounts = new Map<string, number>()
  for (const { project } of projects) {
    nameCounts.set(project.name, (nameCounts.get(project.name) ?? 0) + 1)
  }
  return [
    { type: 'machine', machineId, name, isEmpty: projects.length === 0 },
    ...projects.flatMap(({ project, entries }): FleetItem[] => [
      {
        type: 'project',
        machineId,
        project,
        machineName: name,
        sharesName: nameCounts.get(project.name) !== 1,
      },
      ...entries.map((entry, index): FleetItem => ({
        type: 'session',
        machineId,
        isLast: index === entries.length - 1,
        ...entry,
      })),
    ]),
  ]
}

/**
 * Home as one flat list, with the longest wait first at every level. A computer that is out of
 * reach gives way to one that can be answered.
 */
export function fleetItems(
  fleets: MachineFleet[],
  clockOffsetOf: (machineId: string) => number,
): FleetItem[] {
  return fleets
    .map((fleet) => {
      const projects = projectsOf(fleet)
      const since = waitOf(projects[0]?.first)
      return {
        items: itemsOf(fleet, projects),
        rank: (since === NEVER ? 2 : 0) + (fleet.reachable ? 0 : 1),
        since: since === NEVER ? NEVER : since - clockOffsetOf(fleet.id),
      }
    })
    .sort((a, b) => a.rank - b.rank || a.since - b.since)
    .flatMap(({ items }) => items)
}
