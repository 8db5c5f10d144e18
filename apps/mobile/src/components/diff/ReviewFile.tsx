import type { CommentAnchor, PagedFile } from '@farnod/shared/schema'
import { radius, space, stroke } from '@farnod/shared/theme'
import { memo } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { toggleFile } from '../../stores/diffs'
import { useTheme } from '../../theme/use-theme'
import { column, Divider } from '../ui'
import { anchorTo } from './comment-anchor'
import { FileBody } from './FileBody'
import { FileHeading } from './FileHeading'
import { NextPage } from './NextPage'

type Props = {
  machineId: string
  file: PagedFile
  isOpen: boolean
  /** An open file has a card to itself, and closed neighbours share one. */
  startsCard: boolean
  endsCard: boolean
  onComment: (anchor: CommentAnchor) => void
}

export const ReviewFile = memo(function ReviewFile(props: Props) {
  const { machineId, file, isOpen, startsCard, endsCard, onComment } = props
  const { colors } = useTheme()
  const { path, next } = file
  return (
    <View style={column}>
      <View
        style={[
          styles.sides,
          startsCard ? styles.top : styles.joined,
          endsCard && styles.bottom,
          { backgroundColor: colors.card, borderColor: colors.outline },
        ]}
      >
        {!startsCard && <Divider />}
        <Pressable
          role="button"
          aria-expanded={isOpen}
          style={({ pressed }) => pressed && { backgroundColor: colors.well }}
          onPress={() => toggleFile(machineId, path)}
        >
          <FileHeading file={file} fold={isOpen ? 'open' : 'closed'} />
        </Pressable>
        {isOpen && (
          <FileBody
            key={path}
            file={file}
            ending={next !== null && <NextPage machineId={machineId} path={path} page={next} />}
            onComment={(hunk) => onComment(anchorTo(path, hunk))}
          />
        )}
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  sides: { borderLeftWidth: stroke.outline, borderRightWidth: stroke.outline, overflow: 'hidden' },
  // The list places rows only to within a pixel, which would break the outline.
  joined: { marginTop: -stroke.hairline },
  top: {
    borderTopWidth: stroke.outline,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  bottom: {
    marginBottom: space.md,
    borderBottomWidth: stroke.outline,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
})
