import type { CommentAnchor, Diff } from '@farnod/shared/schema'
import { space } from '@farnod/shared/theme'
import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Text } from '../ui'
import { ReviewFile } from './ReviewFile'

type Props = {
  machineId: string
  files: Diff['files']
  openPaths: string[]
  onComment: (anchor: CommentAnchor) => void
}

export function FileList({ machineId, files, openPaths, onComment }: Props) {
  const { bottom } = useSafeAreaInsets()
  // Back from sending a comment, the review goes on where it was.
  const [resumeAt] = useState(() => files.findIndex(({ path }) => path === openPaths.at(-1)))
  const items = useMemo(() => {
    const open = files.map(({ path }) => openPaths.includes(path))
    return files.map((file, index) => {
      const isOpen = open[index] === true
      const startsCard = isOpen || open[index - 1] !== false
      const endsCard = isOpen || open[index + 1] !== false
      return { file, isOpen, startsCard, endsCard }
    })
  }, [files, openPaths])

  return (
    <FlashList
      data={items}
      keyExtractor={({ file }) => file.path}
      getItemType={({ isOpen }) => (isOpen ? 'open' : 'closed')}
      initialScrollIndex={resumeAt > 0 ? resumeAt : undefined}
      renderItem={({ item }) => (
        <ReviewFile {...item} machineId={machineId} onComment={onComment} />
      )}
      ListFooterComponent={
        <Text variant="small" tone="soft" style={[styles.hint, { marginBottom: bottom }]}>
          Long-press a hunk to comment
        </Text>
      }
    />
  )
}

const styles = StyleSheet.create({ hint: { paddingBottom: space.xl, textAlign: 'center' } })
