import { act, screen } from '@testing-library/react-native'
import {
  aSession,
  FakeComputer,
  launchPart,
  pairedDevice,
  press,
} from '../../../../../dev/fake-link'
import { TimelineList } from './TimelineList'

test('Show more reaches the end of a message that grew after its last piece was read', async () => {
  jest.useFakeTimers()
  let whole = 'One two'
  const facts = { kind: 'message', id: 'a', at: 1, author: 'keyboard', phone: null, text: 'One' }
  const items = () => [{ ...facts, length: whole.length }]
  const computer = new FakeComputer({ sessions: [aSession()] })
  computer.reply('timeline.open', () => ({ items: items(), before: null }))
  computer.reply('timeline.text', ({ offset }) => ({ text: whole.slice(offset), next: null }))
  const device = await pairedDevice(computer)
  await launchPart(device, <TimelineList machineId={computer.id} sessionId="session-1" />)

  await press('Show more')
  whole += ' three'
  act(() => computer.emit('timeline.items', { sessionId: 'session-1', items: items() }))
  await press('Show more')
  expect(screen.getByText('One two three')).toBeOnTheScreen()
  expect(screen.queryByText('Show more')).toBeNull()
})
