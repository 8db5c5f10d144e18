import type { CommentAnchor } from '@farnod/shared/schema'
import { radius, space, stroke } from '@farnod/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { AnchorLine } from '../compose/AnchorLine'

type Props = {
  anchor: Omit<CommentAnchor, 'excerpt'> | null
  /** A message that the agent doesn't have is only an outline. */
  delivered: boolean
  children: ReactNode
}

/** A person's words. */
export function Bubble({ anchor, delivered, children }: Props) {
  const { colors } = useTheme()
  return (
    <View
      style={[
        styles.bubble,
        delivered
          ? { backgroundColor: colors.well, borderColor: colors.well }
          : { borderStyle: 'dashed', borderColor: colors.soft },
      ]}
    >
      {anchor && <AnchorLine anchor={anchor} />}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  bubble: {
    gap: 2,
    marginLeft: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: stroke.hairline,
    borderRadius: radius.md,
  },
})
