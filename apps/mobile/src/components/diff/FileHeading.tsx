import type { DiffFile } from '@farnod/shared/schema'
import { reveal } from '@farnod/shared/text'
import { size, space } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import { Badge, Icon, Text } from '../ui'

const BADGES = { added: 'New', deleted: 'Deleted', renamed: 'Renamed', modified: null }

export function revealPath(path: string): string {
  return reveal(path.replaceAll('\n', '⟨LF⟩').replaceAll('\t', '⟨TAB⟩'))
}

type Props = { file: DiffFile; fold?: 'open' | 'closed' }

export function FileHeading({ file: { path, change, added, removed }, fold }: Props) {
  const badge = BADGES[change]
  const counts = [added > 0 && `+${added}`, removed > 0 && `−${removed}`].filter(Boolean).join(' ')
  return (
    <View style={styles.heading}>
      {fold && <Icon name={fold === 'open' ? 'chevron-down' : 'chevron-right'} />}
      <View style={styles.words}>
        <Text variant={fold === 'closed' ? 'code' : 'codeStrong'} style={styles.path}>
          {revealPath(path)}
        </Text>
        <View style={styles.facts}>
          {badge && <Badge label={badge} />}
          {counts ? (
            <Text variant="small" tone="soft">
              {counts}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  // The facts move below a long path, rather than squeeze it.
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: 2,
  },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  path: { maxWidth: '100%', textAlign: 'left', writingDirection: 'ltr' },
})
