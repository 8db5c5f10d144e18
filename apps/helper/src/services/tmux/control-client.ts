import { type ChildProcessByStdio, spawn } from 'node:child_process'
import type { Readable, Writable } from 'node:stream'
import { Refusal } from '@farnod/shared/schema'

type ControlListener = {
  /** Control characters and backslashes come as octal escapes. */
  onOutput(paneId: string, output: string): void
  /** Any other news, such as a new layout or a closed window. */
  onNotice(): void
  onExit(): void
}

type Request = {
  blockCount: number
  blocks: string[][]
  resolve(blocks: string[][]): void
  reject(refusal: Refusal): void
}

const OUTPUT = '%output '

export const paneClosed = () => new Refusal('closed', 'This tmux pane has closed.')

/** A client in tmux's control mode. It has no size, so it never resizes a window. */
export class ControlClient {
  private readonly tmux: ChildProcessByStdio<Writable, Readable, null>
  private readonly requests: Request[] = []
  private block: { guard: string; lines: string[] } | null = null
  private partialLine = ''
  private ended = false

  constructor(
    socket: string,
    tmuxSessionId: string,
    private readonly listener: ControlListener,
  ) {
    // Without -E, the helper's environment would replace the session's DISPLAY and SSH agent.
    const attach = ['attach-session', '-E', '-f', 'ignore-size', '-t', tmuxSessionId]
    this.tmux = spawn('tmux', ['-u', '-N', '-C', '-S', socket, ...attach], {
      stdio: ['pipe', 'pipe', 'ignore'],
    })
    this.tmux.stdout.setEncoding('utf8').on('data', (text: string) => {
      const lines = (this.partialLine + text).split('\n')
      this.partialLine = lines.pop() ?? ''
      for (const line of lines) this.takeLine(line)
    })
    const onExit = () => {
      if (this.ended) return
      this.close()
      listener.onExit()
    }
    this.tmux.on('error', onExit).on('exit', onExit).stdin.on('error', onExit)
  }

  /**
   * Runs the commands with nothing in between, and gives each one's output. A command that runs
   * another adds a block.
   */
  run(commands: string[], blockCount = commands.length): Promise<string[][]> {
    return new Promise((resolve, reject) => {
      if (this.ended) return reject(paneClosed())
      this.requests.push({ blockCount, blocks: [], resolve, reject })
      this.tmux.stdin.write(`${commands.join(' ; ')}\n`)
    })
  }

  /** The client leaves when its input ends. Its output is still read, so that no pane waits on it. */
  close(): void {
    this.ended = true
    this.tmux.stdin.end()
    for (const request of this.requests.splice(0)) request.reject(paneClosed())
  }

  private takeLine(line: string): void {
    const { block } = this
    if (this.ended) return
    if (block) {
      // A pane can show "%end" too, so only the numbers of this block's "%begin" end it.
      if (line === `%end ${block.guard}`) this.endBlock(block.guard, block.lines)
      else if (line === `%error ${block.guard}`) this.endBlock(block.guard, null)
      else block.lines.push(line)
    } else if (line.startsWith('%begin ')) {
      this.block = { guard: line.slice('%begin '.length), lines: [] }
    } else if (line.startsWith(OUTPUT)) {
      const idEnd = line.indexOf(' ', OUTPUT.length)
      this.listener.onOutput(line.slice(OUTPUT.length, idEnd), line.slice(idEnd + 1))
    } else {
      this.listener.onNotice()
    }
  }

  private endBlock(guard: string, lines: string[] | null): void {
    this.block = null
    const [request] = this.requests
    // The last number is 0 for what we didn't send: the attach itself, and the user's hooks.
    if (!request || guard.endsWith(' 0')) return
    if (lines && request.blocks.push(lines) < request.blockCount) return
    this.requests.shift()
    if (lines) request.resolve(request.blocks)
    else request.reject(paneClosed())
  }
}
