import { renderHook } from '@testing-library/react-native'
import { dropSentTexts, keepAnswerTexts, useAnswerTexts } from './answer-texts'

test('an answer takes away only the typed text that it carried', () => {
  const typed = { note: 'Not yet', replies: { folder: ' checks ', runner: 'Mocha' } }
  keepAnswerTexts('machine', 'request', typed)
  const replies = { folder: ['checks'], runner: ['Vitest'] }
  dropSentTexts('machine', { id: 'request', optionId: 'allow', replies })
  const { result } = renderHook(() => useAnswerTexts('machine', 'request'))
  expect(result.current).toEqual({ note: 'Not yet', replies: { runner: 'Mocha' } })
})
