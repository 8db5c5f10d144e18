import { MARKS, type TerminalRow } from '@farnod/shared/schema'
import { fonts } from '@farnod/shared/theme'
import { memo } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { paintOf, PANE } from './paint'
import { placeRuns } from './place-runs'

export type Size = { width: number; height: number }

export const paneType = { fontFamily: fonts.code, fontSize: 12, lineHeight: 16 } as const

/** Phones draw symbols such as ⏺ as wide emoji unless they are asked for text. */
const NARROW_SYMBOL = /^[\u2190-\u27bf]$/
const AS_TEXT = '\ufe0e'

type Props = { row: TerminalRow; cell: Size }

export const PaneRow = memo(function PaneRow({ row, cell }: Props) {
  const runs = placeRuns(row).map((run) => ({ ...run, ...paintOf(run) }))
  const box = (column: number, cells: number) => ({
    left: column * cell.width,
    width: cells * cell.width,
  })
  return (
    <View accessible={runs.length > 0} style={{ height: cell.height }}>
      {runs.map(
        ({ column, cells, ground }, index) =>
          ground !== PANE.ground && (
            <View
              key={index}
              style={[styles.ground, box(column, cells), { backgroundColor: ground }]}
            />
          ),
      )}
      {runs.map(({ text, column, cells, isForeign, color, marks = 0 }, index) => (
        <Text
          key={index}
          style={[
            styles.run,
            // Two spare cells keep a text from wrapping, and a wide glyph from being clipped.
            box(isForeign ? column - 1 : column, cells + 2),
            { color, textAlign: isForeign ? 'center' : 'left' },
            (marks & MARKS.bold) > 0 && styles.bold,
            (marks & MARKS.italic) > 0 && styles.italic,
            (marks & MARKS.underline) > 0 && styles.underline,
            (marks & MARKS.strikethrough) > 0 && styles.strikethrough,
          ]}
        >
          {isForeign && cells === 1 && NARROW_SYMBOL.test(text) ? text + AS_TEXT : text}
        </Text>
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  ground: { position: 'absolute', top: 0, bottom: 0 },
  run: { ...paneType, position: 'absolute', includeFontPadding: false },
  bold: { fontFamily: fonts.codeStrong },
  italic: { fontStyle: 'italic' },
  underline: { textDecorationLine: 'underline' },
  strikethrough: { textDecorationLine: 'line-through' },
})
