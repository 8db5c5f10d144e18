import { pipeline, type Readable } from 'node:stream'
import split from 'split2'

/** Not readline, which in Node 24 also ends a line at U+2028, inside a JSON string. */
export function linesOf(input: Readable): Readable & AsyncIterable<string> {
  // The input's errors reach the reader through the lines.
  return pipeline(input, split(/\r\n|\n|\r(?!$)/), () => {})
}
