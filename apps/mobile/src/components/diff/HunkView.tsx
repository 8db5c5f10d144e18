import type { Hunk } from '@farnod/shared/schema'
import { reveal } from '@farnod/shared/text'
import { space } from '@farnod/shared/theme'
import { Pressable, StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { IconButton, Span, Text } from '../ui'
import { describeRange, lineRange, SIGNS } from './comment-anchor'
import type { HunkLayout, Row } from './lay-out-hunks'

const FILLS = {
  add: { line: 'addedLine', word: 'addedWord' },
  del: { line: 'removedLine', word: 'removedWord' },
  ctx: { line: 'card', word: 'card' },
} as const

/** Keeps the start of a scroll from dimming the hunk. */
const PRESS_DELAY_MS = 100

function DiffRow({ row, digits }: { row: Row; digits: number }) {
  const { colors } = useTheme()
  const fill = FILLS[row.type]
  return (
    <Text variant="code" style={[styles.row, { backgroundColor: colors[fill.line] }]}>
      <Span tone="soft">{String(row.number ?? '↳').padStart(digits)}</Span>
      {` ${SIGNS[row.type]} `}
      {row.segments.map(({ text, form, isChanged }, index) => {
        if (form === 'plain' && !isChanged) return text
        if (form === 'remark')
          return (
            <Span key={index} tone="soft">
              {text}
            </Span>
          )
        return (
          <Span
            key={index}
            tone={form === 'marker' ? 'onYellow' : 'ink'}
            style={{ backgroundColor: colors[form === 'marker' ? 'yellow' : fill.word] }}
          >
            {text}
          </Span>
        )
      })}
    </Text>
  )
}

type Props = { layout: HunkLayout; digits: number; onComment?: (hunk: Hunk) => void }

export function HunkView({ layout: { hunk, isCrlf, rows }, digits, onComment }: Props) {
  const { colors } = useTheme()
  const content = (
    <>
      <Text
        variant="code"
        tone="soft"
        style={[styles.row, onComment && styles.besideButton, { backgroundColor: colors.well }]}
      >
        {isCrlf && 'CRLF '}
        {reveal(hunk.header)}
      </Text>
      {rows.map((row, index) => (
        <DiffRow key={index} row={row} digits={digits} />
      ))}
    </>
  )
  if (!onComment) return content

  return (
    <View>
      <IconButton
        icon="comment-outline"
        iconSize={14}
        tone="soft"
        label={`Comment on ${describeRange(lineRange(hunk))}`}
        style={styles.button}
        onPress={() => onComment(hunk)}
      />
      <Pressable
        accessible={false}
        tabIndex={-1}
        unstable_pressDelay={PRESS_DELAY_MS}
        style={({ pressed }) => pressed && styles.pressed}
        onLongPress={() => onComment(hunk)}
      >
        {content}
      </Pressable>
    </View>
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  row: { fontSize: 12, paddingHorizontal: space.sm, textAlign: 'left', writingDirection: 'ltr' },
  besideButton: { paddingLeft: space.xxl },
  button: {
    position: 'absolute',
    zIndex: 1,
    justifyContent: 'flex-start',
    paddingTop: 3,
    paddingRight: space.sm,
  },
})
