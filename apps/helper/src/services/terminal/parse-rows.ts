/* eslint-disable no-control-regex -- a capture is made of escape codes */
import { MARKS, type StyledRun, type TerminalColor, type TerminalRow } from '@farnod/shared/schema'
import {
  type Color,
  createAnsiSequenceParser,
  createColorPalette,
  namedColors,
  type ParseToken,
} from 'ansi-sequence-parser'
import type { CellWidths } from './cell-widths'

/** Hyperlinks and underline colours, which the parser would misread. */
const UNDRAWN_CODES = /\x1b\]8;[^\x1b]*\x1b\\|\x1b\[58[;:][\d;:]*m/g

const SHIFT_OUT = '\x0e'
const SHIFT_IN = '\x0f'
/** Between those two, these letters stand for those shapes. */
const LETTERS = '+,-.0`abcdefghijklmnopqrstuvwxyz{|}~'
const SHAPES = '→←↑↓▮◆▒␉␌␍␊°±␤␋┘┐┌└┼⎺⎻─⎼⎽├┤┴┬│≤≥π≠£·'

const TAB_STOP = 8

const CARRIED_CODES = /\x1b\[[\d;:]*m|[\x0e\x0f]/g

const palette = createColorPalette()

export const drawsShapes = (line: string) => line.includes(SHIFT_OUT)

function toColor(color: Color): TerminalColor {
  if (color.type === 'named') return namedColors.indexOf(color.name)
  const isThemed = color.type === 'table' && color.index < namedColors.length
  return isThemed ? color.index : palette.value(color)
}

function styleOf({ foreground, background, decorations }: ParseToken): Omit<StyledRun, 'text'> {
  let marks = 0
  for (const decoration of decorations) if (decoration !== 'overline') marks |= MARKS[decoration]
  return {
    ...(foreground && { fg: toColor(foreground) }),
    ...(background && { bg: toColor(background) }),
    ...(marks > 0 && { marks }),
  }
}

function trimEnd(row: TerminalRow): TerminalRow {
  const last = row.at(-1)
  if (typeof last !== 'string') return row
  const text = last.trimEnd()
  return text ? row.with(-1, text) : trimEnd(row.slice(0, -1))
}

/** Reads the lines of one `capture-pane -e`, in which styles carry on from row to row. */
export function parseRows(lines: string[], widths: Pick<CellWidths, 'split'>): TerminalRow[] {
  const parser = createAnsiSequenceParser()
  let isShifted = false

  function drawShapes(text: string): string {
    if (!isShifted && !/[\x0e\x0f]/.test(text)) return text
    let drawn = ''
    for (const character of text) {
      if (character === SHIFT_OUT || character === SHIFT_IN) isShifted = character === SHIFT_OUT
      else drawn += (isShifted && SHAPES[LETTERS.indexOf(character)]) || character
    }
    return drawn
  }

  return lines.map((line) => {
    const row: TerminalRow = []
    let column = 0
    for (const token of parser.parse(line.replace(UNDRAWN_CODES, ''))) {
      const style = styleOf(token)
      // Newer versions of tmux keep a tab as it was written.
      for (const part of drawShapes(token.value).split(/(\t)/)) {
        const text = part === '\t' ? ' '.repeat(TAB_STOP - (column % TAB_STOP)) : part
        for (const piece of text ? widths.split(text) : []) {
          const run = { ...piece, ...style }
          row.push(Object.keys(run).length === 1 ? run.text : run)
          column += piece.cells ?? piece.text.length
        }
      }
    }
    return trimEnd(row)
  })
}

/** The rows of a capture that can differ from the one before it. The others aren't parsed. */
export function parseTouchedRows(
  lines: string[],
  linesBefore: string[],
  widths: Pick<CellWidths, 'split'>,
): [index: number, row: TerminalRow][] {
  const codesOf = (text = '') => text.match(CARRIED_CODES)?.join('') ?? ''
  const differs = (line: string, index: number) => line !== linesBefore[index]
  const first = lines.findIndex(differs)
  if (first < 0) return []

  const restyles = lines.some(
    (line, index) => differs(line, index) && codesOf(line) !== codesOf(linesBefore[index]),
  )
  const end = restyles ? lines.length : lines.findLastIndex(differs) + 1
  const carried = codesOf(lines.slice(0, first).join(''))
  const [, ...rows] = parseRows([carried, ...lines.slice(first, end)], widths)
  return rows.map((row, index) => [first + index, row])
}
