import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js'

export type Part = Uint8Array | string

function leb128(value: number): number[] {
  return value < 0x80 ? [value] : [(value & 0x7f) | 0x80, ...leb128(value >>> 7)]
}

/** CPace's `lv_cat`: each part follows its length, so no two lists give the same bytes. */
export function transcript(...parts: Part[]): Uint8Array {
  return concatBytes(
    ...parts.flatMap((part) => {
      const bytes = typeof part === 'string' ? utf8ToBytes(part) : part
      return [Uint8Array.from(leb128(bytes.length)), bytes]
    }),
  )
}
