// What a phone lacks that a browser or Node has, and so hides from every other test.
import globals from 'globals'

const words = (text: string) => text.trim().split(/\s+/)

const FROM_HERMES = words(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function Infinity Int16Array Int32Array Int8Array Intl JSON
  Map Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect RegExp Set String
  Symbol SyntaxError TextEncoder TypeError URIError Uint16Array Uint32Array Uint8Array
  Uint8ClampedArray WeakMap WeakRef WeakSet atob btoa decodeURI decodeURIComponent encodeURI
  encodeURIComponent escape eval globalThis isFinite isNaN parseFloat parseInt undefined unescape
`)

const FROM_REACT_NATIVE = words(`
  AbortController AbortSignal Blob CharacterData CustomEvent DOMRect DOMRectList DOMRectReadOnly
  Document Element Event EventTarget File FileReader FormData HTMLCollection HTMLElement Headers
  Node NodeList PerformanceObserver Request Response Text URL URLSearchParams WebSocket
  XMLHttpRequest alert cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval
  clearTimeout console fetch global navigator performance process queueMicrotask
  requestAnimationFrame requestIdleCallback self setImmediate setInterval setTimeout window
`)

const FROM_OUR_ENTRY = words('crypto TextDecoder')

const PRESENT = new Set([...FROM_HERMES, ...FROM_REACT_NATIVE, ...FROM_OUR_ENTRY])
const ELSEWHERE = Object.keys({ ...globals.builtin, ...globals.browser, ...globals.nodeBuiltin })

// A few of these are only too new to count on. Remove one once a phone has run it.
const ABSENT_MEMBERS = words(`
  AbortSignal.abort AbortSignal.any AbortSignal.timeout Array.fromAsync Error.isError
  Intl.DisplayNames Intl.DurationFormat Intl.ListFormat Intl.Locale Intl.PluralRules
  Intl.RelativeTimeFormat Intl.Segmenter Intl.supportedValuesOf Map.groupBy Math.sumPrecise
  Object.groupBy Promise.try RegExp.escape Symbol.asyncDispose Symbol.dispose URL.canParse URL.parse
  Uint8Array.fromBase64 Uint8Array.fromHex crypto.randomUUID crypto.subtle navigator.clipboard
  navigator.language navigator.onLine
  .getOrInsert() .getOrInsertComputed() .isDisjointFrom() .isSubsetOf() .isSupersetOf()
  .isWellFormed() .symmetricDifference() .throwIfAborted() .toBase64() .toSorted() .toWellFormed()
`)

export const ABSENT_ON_PHONES: ReadonlySet<string> = new Set([
  ...ELSEWHERE.filter((name) => !PRESENT.has(name)),
  ...ABSENT_MEMBERS,
])
