import { createServer, type Server, type Socket } from 'node:net'
import type { Helper } from '../helper'
import { linesOf } from '../lines'
import { logFault } from '../log'
import { Problem } from '../problem'
import { HELPER_VERSION } from '../version'
import { controlRequestSchema, type ControlRequest, type Status } from './messages'

export type Controlled = { helper: Helper; stop: () => void }

/** It listens before the helper has started, so requests wait for `controlled`. */
export function createControlServer(controlled: () => Promise<Controlled>): Server {
  return createServer((socket) => {
    socket.on('error', () => socket.destroy())
    linesOf(socket).once('data', async (line: string) => {
      try {
        await serve(parseRequest(line), socket, await controlled())
      } catch (error) {
        if (!(error instanceof Problem)) logFault('serving the command line', error)
        const problem = error instanceof Problem ? error.message : 'The helper failed: see its log.'
        socket.end(asLine({ problem }))
      }
    })
  })
}

function statusOf({ link, phones, fleet, problems }: Helper): Status {
  const connectedIds = link.connectedPhoneIds()
  const { sessions, approvals } = fleet()
  return {
    version: HELPER_VERSION,
    pid: process.pid,
    port: link.port,
    addresses: link.addresses(),
    fingerprint: link.fingerprint,
    phones: phones
      .list()
      .map(({ id, name }) => ({ id, name, connected: connectedIds.includes(id) })),
    sessions: sessions.filter(({ state }) => state !== 'ended').length,
    waiting: approvals.length,
    problems: problems(),
  }
}

const asLine = (reply: object) => `${JSON.stringify(reply)}\n`

function parseRequest(line: string): ControlRequest {
  try {
    return controlRequestSchema.parse(JSON.parse(line))
  } catch {
    throw new Problem('The running helper does not know that request.')
  }
}

async function serve(request: ControlRequest, socket: Socket, { helper, stop }: Controlled) {
  switch (request.do) {
    case 'status':
      return socket.end(asLine(statusOf(helper)))
    case 'unpair':
      helper.link.unpair(request.phoneId)
      return socket.end(asLine({}))
    case 'stop':
      // The socket closes with the process, which tells the caller that the port is free.
      return socket.write(asLine({}), stop)
    case 'pair':
    case 'pairAndWait': {
      const { invitation, expiresAt, outcome, cancel } = helper.link.openPairing()
      const offer = asLine({ invitation, validForMs: expiresAt - helper.now() })
      if (request.do === 'pair') return socket.end(offer)
      // Ctrl-C takes the code off the screen, and so out of use.
      socket.once('close', cancel).write(offer)
      return socket.end(asLine(await outcome))
    }
  }
}
