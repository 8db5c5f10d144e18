import type { DiffFile, Hunk } from '@farnod/shared/schema'
import { countOf } from '@farnod/shared/text'
import { space } from '@farnod/shared/theme'
import { useMemo, useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Button, Text } from '../ui'
import { revealPath } from './FileHeading'
import { HunkView } from './HunkView'
import { layOutHunks } from './lay-out-hunks'

const FIRST_ROWS = 150
const ROWS_A_STEP = 300

type Props = {
  file: DiffFile
  onComment?: (hunk: Hunk) => void
  /** Drawn once every hunk at hand is. */
  ending?: ReactNode
}

function notesOn({ oldPath, note, hunks }: DiffFile): string {
  const isCut = hunks.some(({ lines }) => lines.some((line) => line.omitted))
  const notes = [
    oldPath && `Renamed from ${revealPath(oldPath)}.`,
    note,
    isCut && 'Very long lines are shown in part.',
  ]
  return notes.filter(Boolean).join(' ')
}

/** Draws a file in steps, so that one of any size opens at once. */
export function FileBody({ file, onComment, ending }: Props) {
  const [maxRows, setMaxRows] = useState(FIRST_ROWS)
  const { layouts, hasMore } = useMemo(
    () => layOutHunks(file.hunks, maxRows),
    [file.hunks, maxRows],
  )
  const notes = useMemo(() => notesOn(file), [file])

  const numbered = layouts.flatMap(({ rows }) => rows).filter(({ number }) => number !== null)
  const digits = numbered.reduce((most, { number }) => Math.max(most, String(number).length), 3)
  const changesLeft =
    file.added + file.removed - numbered.filter(({ type }) => type !== 'ctx').length
  return (
    <>
      {notes ? (
        <Text variant="small" tone="soft" style={styles.notes}>
          {notes}
        </Text>
      ) : null}
      {layouts.length > 0 && (
        <ScrollView horizontal persistentScrollbar tabIndex={0} contentContainerStyle={styles.wide}>
          <View style={styles.wide}>
            {layouts.map((layout, index) => (
              <HunkView key={index} layout={layout} digits={digits} onComment={onComment} />
            ))}
          </View>
        </ScrollView>
      )}
      {hasMore ? (
        <Button
          compact
          variant="quiet"
          label="Show more"
          detail={changesLeft > 0 ? `${countOf(changesLeft, 'changed line')} not shown yet` : null}
          onPress={() => setMaxRows(maxRows + ROWS_A_STEP)}
        />
      ) : (
        ending
      )}
    </>
  )
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: space.md, paddingBottom: space.md },
  wide: { flexGrow: 1 },
})
