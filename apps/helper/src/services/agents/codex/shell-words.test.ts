import { execFileSync } from 'node:child_process'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { joinWords, splitWords, unwrapShell } from './shell-words'

const word = fc.string({ unit: fc.constantFrom(...`ab '"\\$\`!^;\n*~#é=`), maxLength: 12 })

test('quoted words split back into the same words, here and in a real shell', () => {
  const words = fc.sample(word, { seed: 1, numRuns: 500 })
  expect(splitWords(joinWords(words))).toEqual(words)
  const printed = execFileSync('sh', ['-c', `printf '%s\\0' ${joinWords(words)}`])
  expect(String(printed).split('\0').slice(0, -1)).toEqual(words)
})

test.each([
  [`/bin/bash -lc 'touch x'`, 'touch x', '/bin/bash -lc'],
  [`/bin/zsh -c "echo 'a' \\"b\\" "'$HOME'`, `echo 'a' "b" $HOME`, '/bin/zsh -c'],
  ['/opt/homebrew/bin/bash -lc ls', 'ls', '/opt/homebrew/bin/bash -lc'],
])('%s is a script for a system shell', (command, script, shell) => {
  expect(unwrapShell(command)).toEqual({ script, shell })
})

test.each([
  './bash -lc ls',
  'bash -lc ls',
  '/tmp/bin/bash -lc ls',
  '/bin/../tmp/bash -lc ls',
  '/bin/bash -ic ls',
  '/bin/bash --rcfile x -lc ls',
  `/bin/bash -lc '$0' 'rm -rf .'`,
  `/bin/bash -lc ls ''`,
  '/bin/bash -lc ls;rm',
  '/bin/bash -lc "$(rm x)"',
  `/bin/bash -lc 'ls`,
  '/bin/bash -c -i',
  `/bin/bash -c ''`,
])('%s shows whole', (command) => {
  expect(unwrapShell(command)).toEqual({ script: command, shell: null })
})

test('a script of a megabyte unwraps whole', () => {
  const script = `echo "it's" \\ `.repeat(70_000)
  expect(unwrapShell(joinWords(['/bin/sh', '-c', script])).script === script).toBe(true)
})
