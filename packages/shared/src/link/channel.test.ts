import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createChannel } from './channel'
import { MAX_BACKLOG_BYTES, MAX_FRAME_BYTES } from './limits'

const KB = 1024
const PIECE = 16 * KB - 1
const unsealed = { seal: (plain) => plain, open: (frame) => frame }
const filled = (size, mark) => new Uint8Array(size).fill(mark)
const bytesIn = (frames) => frames.reduce((sum, frame) => sum + frame.length, 0)

/** A sender and a receiver, with the frames between them in the test's hands. */
function connect(maxIncomingBytes = Infinity) {
  const [forth, back, received] = [[], [], []]
  const end = (wire) =>
    createChannel({ sealer: unsealed, transmit: (frame) => wire.push(frame), maxIncomingBytes })
  const [sender, receiver] = [end(forth), end(back)]

  function deliver(count = Infinity) {
    for (let done = 0; done < count && forth.length > 0; done++) {
      expect(forth[0].length).toBeLessThan(MAX_FRAME_BYTES - 16)
      const message = receiver.receive(forth.shift())
      if (message) received.push(message)
      for (const frame of back.splice(0)) sender.receive(frame)
    }
  }
  return { sender, receiver, forth, back, received, deliver }
}

test('every message arrives whole, and in order within its lane', () => {
  const lanes = ['instant', 'urgent', 'bulk']
  const size = fc.oneof(
    fc.integer({ min: 2, max: 200 * KB }),
    fc.constantFrom(PIECE - 1, PIECE, PIECE + 1, 2 * PIECE),
  )
  const steps = fc.array(fc.record({ lane: fc.nat(2), size, frames: fc.nat(6) }), { maxLength: 30 })
  fc.assert(
    fc.property(steps, (script) => {
      const { sender, received, deliver } = connect()
      const sent = script.map(({ lane, size, frames }, number) => {
        const message = new Uint8Array(size).map((_, index) =>
          index ? number + (index % 251) : lane,
        )
        sender.send(lanes[lane], message)
        deliver(frames)
        return message
      })
      deliver()
      const byLane = (messages) =>
        messages.sort((a, b) => a[0] - b[0]).map((bytes) => Buffer.from(bytes).toString('latin1'))
      expect(byLane(received)).toEqual(byLane(sent))
    }),
    { seed: 3, numRuns: 60 },
  )
})

test('an urgent message goes out at once, behind one window of bulk at most', () => {
  const { sender, forth, received, deliver } = connect()
  sender.send('bulk', filled(5000 * KB, 1))
  deliver(20)
  expect(bytesIn(forth)).toBe(64 * KB)
  sender.send('urgent', filled(500, 2))
  deliver(5)
  expect(received).toEqual([filled(500, 2)])
})

test('a heartbeat goes out at once, even when a large urgent message fills the window', () => {
  const { sender, forth, received, deliver } = connect()
  sender.send('bulk', filled(5000 * KB, 1))
  sender.send('urgent', filled(5000 * KB, 2))
  expect(bytesIn(forth)).toBe(96 * KB)
  sender.send('instant', filled(50, 3))
  expect(bytesIn(forth)).toBe(96 * KB + 51)
  deliver()
  expect(received.map(([mark]) => mark)).toEqual([3, 2, 1])
})

test('a small message costs one frame, and only a heartbeat is acknowledged by itself', () => {
  const { sender, receiver, forth, back } = connect()
  sender.send('urgent', filled(100, 1))
  sender.send('instant', filled(50, 2))
  expect(forth).toHaveLength(2)
  receiver.receive(forth[0])
  expect(back).toEqual([])
  receiver.receive(forth[1])
  expect(back).toEqual([Uint8Array.of(0, 152, 0, 0, 0)])
})

test("the backlog for a peer that doesn't read is bounded", () => {
  const { sender } = connect()
  const message = filled(1024 * KB, 1)
  let accepted = 0
  while (accepted < 100 && sender.send('bulk', message)) accepted++
  expect(accepted * message.length).toBe(MAX_BACKLOG_BYTES)
})

test('a message over the limit is refused before its end', () => {
  const { sender, received, deliver } = connect(100 * KB)
  sender.send('urgent', filled(100 * KB, 1))
  deliver()
  expect(received).toHaveLength(1)
  sender.send('urgent', filled(5000 * KB, 1))
  expect(() => deliver(7)).toThrow('too large')
})

test.each([
  ['an empty frame', []],
  ['an unknown lane', [4, 1]],
  ['a cut acknowledgement', [0, 0]],
  ['an acknowledgement of what was never sent', [0, 1, 0, 0, 0]],
  ['a short piece with more to follow', [0x82, 1]],
  ['an oversized frame', filled(MAX_FRAME_BYTES + 1, 2)],
])('%s is an error', (_, bytes) => {
  expect(() => connect().receiver.receive(Uint8Array.from(bytes))).toThrow()
})

test('a random frame is refused, or gives exactly its own content', () => {
  fc.assert(
    fc.property(fc.oneof(fc.nat(4), fc.nat(255)), fc.uint8Array(), (header, content) => {
      const receive = () => connect().receiver.receive(Uint8Array.of(header, ...content))
      if (header >= 1 && header <= 3) expect(receive()).toEqual(content)
      else expect(receive).toThrow()
    }),
    { seed: 4, numRuns: 1000 },
  )
})
