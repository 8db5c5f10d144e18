import { expect, test } from 'vitest'
import { PlainEcho } from './plain-echo'

const prompt = { text: '$', fg: 2 }
const at = (x, ...row) => ({ width: 80, height: 24, cursor: { x, y: 3, visible: true }, row })

test('needs one read to see that output is plain, and none for what follows', () => {
  const echo = new PlainEcho()
  echo.noteRead(at(2, prompt))
  expect(echo.noteOutput('l')).toBeNull()
  echo.noteRead(at(3, prompt, ' l'))
  expect(echo.noteOutput('s')).toEqual(at(4, prompt, ' ls'))
  expect(echo.noteOutput(' ')).toEqual(at(5, prompt, ' ls'))
  echo.noteRead(at(5, prompt, ' ls'))
  expect(echo.noteOutput('-a')).toEqual(at(7, prompt, ' ls -a'))
})
