import { Refusal, type TerminalFrame, type TerminalInput } from '@farnod/shared/schema'
import { createStore } from 'zustand'
import type { UserCheckResult } from '../services/device'
import type { LinkHub } from '../services/link/link-hub'
import { applyFrame, type TerminalScreen } from '../services/terminal-screen'

/** Android's passcode screen renews the link, which may end control just after the check. */
const CHECK_GRACE_MS = 10_000

const CHECK_PROBLEMS = {
  failed: "The phone couldn't confirm that it's you. No keys are sent.",
  unavailable:
    'Typing while a destructive request is open needs biometrics or a passcode, and this phone has neither.',
}

const CONTROL_LOST = 'Your control ended when the connection to the pane broke.'

type Feed = { status: 'waiting' | 'live' } | { status: 'ended'; message: string }

type TerminalState = {
  screen: TerminalScreen | null
  feed: Feed
  /** When the screen was last known to be right, on the phone's clock. */
  seenAt: number
  hasControl: boolean
  isAsking: boolean
  /** The destructive requests for which the user has passed the check. */
  checked: string[]
  problem: string | null
}

export type TerminalHandle = ReturnType<typeof createTerminal>

/** One visit to a session's pane. Nothing of it is stored, and no key ever waits to be sent. */
export function createTerminal(hub: LinkHub, machineId: string, sessionId: string) {
  const store = createStore<TerminalState>(() => ({
    screen: null,
    feed: { status: 'waiting' },
    seenAt: 0,
    hasControl: false,
    isAsking: false,
    checked: [],
    problem: null,
  }))
  const { getState: get, setState: set } = store
  const isLive = () => get().feed.status === 'live'
  const interrupt = (feed: Feed) =>
    set(({ hasControl, problem }) => ({
      feed,
      hasControl: false,
      problem: problem ?? (hasControl ? CONTROL_LOST : null),
    }))
  // If one of these is lost, so is the connection, and the helper lets go of everything.
  const ignore = () => {}
  let attaching = Promise.resolve()
  let checkedAt = 0
  let releases = 0

  function attach() {
    interrupt({ status: 'waiting' })
    attaching = hub
      .call(machineId, 'terminal.attach', { sessionId })
      .then(ignore, (error: Error) => {
        if (error instanceof Refusal) interrupt({ status: 'ended', message: error.message })
      })
  }

  function takeFrame(frame: TerminalFrame) {
    if (frame.frame === 1) set({ feed: { status: 'live' } })
    if (isLive()) set({ screen: applyFrame(get().screen, frame), seenAt: Date.now() })
  }

  function takeClosing() {
    if (isLive()) return attach()
    interrupt({
      status: 'ended',
      message: "The helper couldn't attach to tmux. It needs tmux 3.2 or later.",
    })
  }

  function letGo(call: 'terminal.release' | 'terminal.detach') {
    releases += 1
    set({ hasControl: false, checked: [], problem: null })
    hub.call(machineId, call, { sessionId }).catch(ignore)
  }

  /** Follows the pane until the function that it returns is called. */
  function watch() {
    const isOurs = (source: string, data: { sessionId: string }) =>
      source === machineId && data.sessionId === sessionId
    const stops = [
      hub.on('terminal.data', (source, data) => isOurs(source, data) && takeFrame(data)),
      hub.on('terminal.closed', (source, data) => isOurs(source, data) && takeClosing()),
      hub.on('link.opened', (source) => source === machineId && attach()),
      hub.on('link.changed', (source, { state }) => {
        if (source !== machineId) return
        if (state !== 'connected') interrupt({ status: 'waiting' })
        else if (isLive()) set({ seenAt: Date.now() })
      }),
    ]
    attach()
    return () => {
      stops.forEach((stop) => stop())
      letGo('terminal.detach')
    }
  }

  async function gainControl(destructive: string[], checkUser: () => Promise<UserCheckResult>) {
    const releasesBefore = releases
    const passed = Date.now() - checkedAt < CHECK_GRACE_MS ? get().checked : []
    if (destructive.some((id) => !passed.includes(id))) {
      const result = await checkUser()
      if (result !== 'passed') throw new Error(CHECK_PROBLEMS[result])
      checkedAt = Date.now()
    }
    await attaching
    if (releases !== releasesBefore) return
    set({ checked: destructive })
    await hub.call(machineId, 'terminal.control', { sessionId, checked: destructive })
    if (releases === releasesBefore) set({ hasControl: true, problem: null })
  }

  function takeOver(destructive: string[], checkUser: () => Promise<UserCheckResult>) {
    if (get().isAsking) return
    set({ isAsking: true, problem: null })
    gainControl(destructive, checkUser)
      .catch((error: Error) => set({ problem: error.message }))
      .finally(() => set({ isAsking: false }))
  }

  /** Resolves with whether the pane is known to have it. */
  function send(input: TerminalInput): Promise<boolean> {
    const { hasControl, checked } = get()
    if (!hasControl) return Promise.resolve(false)
    set({ problem: null })
    return hub.call(machineId, 'terminal.keys', { sessionId, checked, input }).then(
      () => true,
      (error: Error) => {
        if (error instanceof Refusal && error.code === 'read_only') set({ hasControl: false })
        set({ problem: error.message })
        return false
      },
    )
  }

  return {
    store,
    watch,
    takeOver,
    send,
    retry: attach,
    release: () => letGo('terminal.release'),
    acknowledge: (frame: number) =>
      void hub.call(machineId, 'terminal.ack', { sessionId, frame }).catch(ignore),
    readScrollback: (page: number) =>
      hub.call(machineId, 'terminal.scrollback', { sessionId, page }),
  }
}
