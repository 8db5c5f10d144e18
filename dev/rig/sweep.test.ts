import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { expect, it, onTestFinished } from 'vitest'
import { startComputer } from '.'
import { descendantsOf, listLiveProcesses } from './processes'

const stillAlive = async (pids: number[]) =>
  (await listLiveProcesses()).filter(({ pid }) => pids.includes(pid))

const OWNER = `
  const { startComputer } = await import('./dev/rig/index.ts')
  const computer = await startComputer({ helper: false })
  await computer.helper.cli(['start'])
  const repo = await computer.makeRepo('shop')
  await Promise.all([computer.openClaude(repo), computer.openCodex(repo)])
  const tmux = Number(await computer.tmux('display-message', '-p', '#{pid}'))
  process.send({ ...computer.folders, detached: [tmux, (await computer.helper.status()).pid] })
`

it('leaves no process or folder when its owner is killed outright', async () => {
  const owner = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', OWNER], {
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  })
  onTestFinished(() => void owner.kill('SIGKILL'))
  const [{ root, temp, detached }] = await once(owner, 'message')
  const below = (await Promise.all([owner.pid, ...detached].map(descendantsOf))).flat()
  const pids = [...detached, ...below.map(({ pid }) => pid)]
  const commands = (await stillAlive(pids)).map(({ command }) => command).join('\n')
  for (const program of ['tmux', 'farnod', 'claude', 'app-server'])
    expect(commands).toContain(program)

  owner.kill('SIGKILL')
  await expect.poll(() => stillAlive(pids), { interval: 200 }).toEqual([])
  expect([root, temp].filter(existsSync)).toEqual([])
})

it("ends the orphans of a closed pane, and spares a visitor's process in its folder", async () => {
  const computer = await startComputer({ helper: false })
  onTestFinished(computer.stop)
  const pane = await computer.openShell()
  await pane.enter(`nohup sh -c 'echo "orphan $$" > /dev/tty; sleep 600; true' &`)
  const orphan = Number(/orphan (\d+)/.exec(await pane.waitFor(/orphan \d+/))![1])
  const visitor = spawn('tail', ['-f', `${computer.folders.home}/.gitconfig`], {
    cwd: computer.folders.home,
  })
  onTestFinished(() => void visitor.kill())

  await pane.close()
  expect(await stillAlive([orphan])).toHaveLength(1)
  await computer.stop()
  expect(await stillAlive([orphan, visitor.pid!])).toMatchObject([{ pid: visitor.pid }])
})
