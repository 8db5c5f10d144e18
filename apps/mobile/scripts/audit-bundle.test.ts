/** @jest-environment node */
import { auditBundle } from './audit-bundle'

const audit = (id, code = '') =>
  auditBundle(`var __webpack_modules__ = ({
"./index.js": (function () {}),
"${id}": (function (module, exports, __webpack_require__) { ${code} }),
});
// The module cache`)

test.each([
  ['structuredClone', 'const copy = structuredClone(module)'],
  ['Buffer', 'Buffer.from("a")'],
  ['WebAssembly', 'if (typeof WebAssembly === "object") WebAssembly.compile(module)'],
  ['localStorage', 'window.localStorage.getItem("a")'],
  ['Object.groupBy', 'Object.groupBy([], String)'],
  ['crypto.randomUUID', 'globalThis.crypto?.randomUUID()'],
  ['Intl.Segmenter', 'new Intl.Segmenter()'],
  ['Symbol.dispose', 'module[Symbol.dispose]()'],
  ['.toSorted()', 'exports.order = (rows) => rows?.toSorted()'],
])('catches %s in phone and shared source', (name, code) => {
  expect(audit('./src/stores/a.ts', code)).toEqual([
    `apps/mobile/src/stores/a.ts uses ${name}, which Hermes lacks.`,
  ])
  expect(audit('../../packages/shared/src/text/a.ts', code)).toHaveLength(1)
})

test('accepts what a phone has, and names that only look like globals', () => {
  const code = `
    const document = { structuredClone: 'Buffer' }
    new TextDecoder().decode(crypto.getRandomValues(new Uint8Array(document.structuredClone)))`

  expect(audit('./src/a.ts', code)).toEqual([])
})

test('lets a library use a global only if it looks for it', () => {
  const library = '../../node_modules/@scope/library/index.js'

  expect(audit(library, 'if (typeof Buffer === "function") Buffer.from("a")')).toEqual([])
  expect(audit(library, 'Buffer.from("a")')).toHaveLength(1)
})

test.each([
  'dev/fake-link/index.ts',
  'test/support/phone.ts',
  'apps/helper/src/log.ts',
  'apps/mobile/src/a.test.ts',
])('refuses a bundle that holds %s', (path) => {
  expect(audit(`../../${path}`)).toEqual([`${path} is not product source.`])
})

test('refuses a bundle whose modules it cannot tell apart', () => {
  expect(() => auditBundle('var modules = { 1: function () {} }')).toThrow(
    'does not name its modules',
  )
})

test('catches a library that could report to someone', () => {
  expect(audit('../../node_modules/library/a.js', 'if (typeof fetch) fetch("/seen")')).toEqual([
    'node_modules/library/a.js uses fetch, but only the link may use the network.',
  ])
})
