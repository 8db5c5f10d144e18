import { existsSync } from 'node:fs'
import { logFault } from '../../../log'
import type { AgentHost } from '../agent'
import { listFolder } from './files'
import { sweepNotes } from './notes'
import type { Places } from './places'
import { hasPassedOnItsId, isRunning } from './process'
import { ClaudeSession, sessionIdOf } from './session'
import { isInTerminal, readStatus, statusPath, type Status } from './status'
import { watchFolder } from './watch-folder'

// A process that is killed leaves no trace to watch for.
const LIVENESS_MS = 2000

/** Finds the sessions by their status files, and notices when they end. */
export class Discovery {
  /** Ended sessions stay until the fleet forgets them, so that their conversation can be read. */
  readonly byId = new Map<string, ClaudeSession>()
  private readonly byPid = new Map<number, ClaudeSession>()
  private unwatch: (() => void)[] = []
  private liveness: NodeJS.Timeout | undefined

  constructor(
    private readonly host: AgentHost,
    private readonly places: Places,
  ) {}

  get running(): ClaudeSession[] {
    return [...this.byPid.values()]
  }

  async start(): Promise<void> {
    const onChange = (name: string | null) => (name ? this.lookAt([name]) : this.lookAtAll())
    const { statusFiles, notes } = this.places
    this.unwatch = [statusFiles, notes].map((folder) => watchFolder(folder, onChange))
    this.lookAtAll()
    sweepNotes(this.places)
    await Promise.all(this.running.map(({ ready }) => ready))
  }

  stop(): void {
    this.unwatch.forEach((unwatch) => unwatch())
    clearInterval(this.liveness)
    this.running.forEach((session) => session.stop())
  }

  /** The session of a process, as its files describe it right now. */
  refresh(pid: number): ClaudeSession | undefined {
    const status = readStatus(this.places, pid)
    const known = this.byPid.get(pid)
    if (known) {
      const same = status
        ? sessionIdOf(status) === known.id && isInTerminal(status)
        : existsSync(statusPath(this.places, pid))
      if (same && isRunning(known.status)) {
        known.update(status ?? known.status)
        return known
      }
      this.end(known)
    }
    if (status?.pid !== pid || !isInTerminal(status)) return undefined
    return isRunning(status) && !hasPassedOnItsId(status) ? this.add(status) : undefined
  }

  private lookAtAll(): void {
    this.lookAt([...listFolder(this.places.statusFiles), ...this.byPid.keys()])
  }

  /** A death, a plugin that never loads and a transcript in an unexpected place raise no event. */
  private lookForSilentChanges(): void {
    const inDoubt = this.running.filter(
      ({ status, plugin, isAstray }) => !plugin || isAstray || !isRunning(status),
    )
    this.lookAt(inDoubt.map(({ status }) => status.pid))
  }

  /** Takes process ids, or the names of files that start with one. */
  private lookAt(names: (string | number)[]): void {
    for (const pid of new Set(names.map((name) => Number.parseInt(String(name))))) {
      try {
        if (pid > 0) this.refresh(pid)
      } catch (error) {
        logFault('following a Claude Code session', error)
      }
    }
  }

  private add(status: Status): ClaudeSession {
    const session = new ClaudeSession(this.host, this.places, status)
    this.byPid.set(status.pid, session)
    this.byId.set(session.id, session)
    this.liveness ??= setInterval(() => this.lookForSilentChanges(), LIVENESS_MS)
    return session
  }

  private end(session: ClaudeSession): void {
    this.byPid.delete(session.status.pid)
    if (this.byPid.size === 0) {
      clearInterval(this.liveness)
      this.liveness = undefined
    }
    session.end().catch((error) => logFault('ending a Claude Code session', error))
    sweepNotes(this.places)
  }
}
