import { anApproval, aProject, aSession } from '../../../../../dev/fake-link/samples'
import { fleetItems } from './fleet-items'

const session = (id, project, facts = {}) =>
  aSession({ id, project: aProject(project), updatedAt: 500, ...facts })
const request = (sessionId, openedAt) => anApproval({ id: `${openedAt}`, sessionId, openedAt })
const machine = (id, sessions, requests = []) => ({
  id,
  name: id,
  reachable: true,
  sessions,
  requests,
})

const outline = (fleets, offsets = {}) =>
  fleetItems(fleets, (id) => offsets[id] ?? 0)
    .map((item) => item.session?.id ?? (item.project ? `[${item.project.name}]` : `${item.name}:`))
    .join(' ')

test('the longest wait comes first among machines, projects and sessions', () => {
  const quiet = machine('quiet', [session('q', 'docs')])
  const busy = machine(
    'busy',
    [session('idle', 'web'), session('new', 'api'), session('mid', 'web'), session('old', 'web')],
    [request('new', 300), request('old', 100), request('mid', 200)],
  )
  expect(outline([quiet, busy])).toBe('busy: [web] old mid idle [api] new quiet: [docs] q')
})

test('without waits, projects go by name and sessions by how alive they are', () => {
  const sessions = [
    session('over', 'abandoned', { state: 'ended' }),
    session('ended', 'Web', { state: 'ended' }),
    session('idle', 'Web'),
    session('running', 'Web', { state: 'running', turnStartedAt: 1 }),
    session('other', 'api'),
  ]
  expect(outline([machine('m', sessions)])).toBe(
    'm: [api] other [Web] running idle ended [abandoned] over',
  )
})

test('waits on different computers are compared on one clock', () => {
  const honest = machine('honest', [session('a', 'p')], [request('a', 2000)])
  const ahead = machine('ahead', [session('b', 'p')], [request('b', 601_000)])
  expect(outline([honest, ahead], { ahead: 600_000 })).toBe('ahead: [p] b honest: [p] a')
})

test('a wait that can be answered goes before a longer one that is out of reach', () => {
  const gone = { ...machine('gone', [session('a', 'p')], [request('a', 1)]), reachable: false }
  const here = machine('here', [session('b', 'p')], [request('b', 2)])
  expect(outline([machine('empty', []), gone, here])).toBe('here: [p] b gone: [p] a empty:')
})

test('a row shows its oldest request, and counts them all', () => {
  const fleet = machine(
    'm',
    [session('a', 'p')],
    [request('a', 9), request('a', 4), request('x', 1)],
  )
  expect(fleetItems([fleet], () => 0).at(-1)).toMatchObject({ waitingSince: 4, requestCount: 2 })
})

test('projects of one name are told apart', () => {
  const twin = { id: 'twin', name: 'web', path: '/elsewhere/web' }
  const sessions = [
    session('a', 'web'),
    session('b', 'web', { project: twin }),
    session('c', 'api'),
  ]
  const projects = fleetItems([machine('m', sessions)], () => 0).filter((item) => item.project)
  expect(projects.map((item) => item.sharesName)).toEqual([false, true, true])
})
