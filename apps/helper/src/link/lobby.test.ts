import { PassThrough } from 'node:stream'
import { expect, test } from 'vitest'
import { createLobby, MAX_STRANGERS } from './lobby'

test('a flood pushes out its own oldest sockets, and not an older one from elsewhere', () => {
  const lobby = createLobby()
  const enter = (source) => {
    const socket = new PassThrough()
    lobby.enter(socket, source)
    return socket
  }
  const phone = enter('phone')
  const flood = Array.from({ length: 1000 }, () => enter('flood'))

  expect(phone.destroyed).toBe(false)
  expect(flood.findIndex(({ destroyed }) => !destroyed)).toBe(1000 - (MAX_STRANGERS - 1))
  lobby.close()
  expect(phone.destroyed).toBe(true)
})
