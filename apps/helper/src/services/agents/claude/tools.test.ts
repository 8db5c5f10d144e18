import { homedir } from 'node:os'
import { expect, test } from 'vitest'
import { fingerprint } from './tools'

const ofRead = (file_path) => fingerprint('Read', { file_path }, '/shop')

test('a path has one fingerprint however it is written', () => {
  expect(ofRead('src/../a.ts')).toBe(ofRead('/shop/a.ts'))
  expect(ofRead('~/a.ts')).toBe(ofRead(`${homedir()}/a.ts`))
  expect(ofRead('src/a.ts')).not.toBe(ofRead('a.ts'))
})

test('the order of a tool’s arguments doesn’t matter', () => {
  expect(fingerprint('mcp__a__b', { x: 1, y: 2 }, '/')).toBe(
    fingerprint('mcp__a__b', { y: 2, x: 1 }, '/'),
  )
})
