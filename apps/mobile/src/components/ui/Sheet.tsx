import { maxTextScale, size, space, stroke } from '@farnod/shared/theme'
import { TrueSheet } from '@lodev09/react-native-true-sheet'
import { useLayoutEffect, useRef, type ReactNode } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { IconButton } from './IconButton'
import { Text } from './Text'

type Props = {
  title: string
  /** Stop drawing the sheet here. */
  onClose: () => void
  /** Off while it holds typed text: then no swipe or tap outside closes it, only its button. */
  dismissible?: boolean
  children: ReactNode
}

/** Rises when it is mounted. */
export function Sheet({ title, onClose, dismissible = true, children }: Props) {
  const { colors } = useTheme()
  const scroller = useRef<ScrollView>(null)
  const sheet = useRef<TrueSheet>(null)
  const isUp = useRef(true)

  // On iOS a sheet that is merely unmounted stays on the screen, dead to touches.
  useLayoutEffect(() => {
    const { current } = sheet
    return () => {
      if (isUp.current) current?.dismiss().catch(() => undefined)
    }
  }, [])

  return (
    <TrueSheet
      ref={sheet}
      accessibilityOptions={{ paneTitle: title }}
      detents={['auto']}
      initialDetentIndex={0}
      cornerRadius={0}
      elevation={0}
      grabber={false}
      maxContentWidth={size.column}
      backgroundColor={colors.card}
      backgroundStyle={{ backgroundColor: colors.card }}
      dismissible={dismissible}
      scrollableRef={scroller}
      // Without a handler, Android's Back would close the screen below, and the typed text with it.
      onDismissAttempt={Keyboard.dismiss}
      onWillDismiss={() => (isUp.current = false)}
      onDidDismiss={onClose}
    >
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { borderColor: colors.outline }]}
      >
        <View style={styles.head}>
          <Text
            role="heading"
            variant="title"
            maxFontSizeMultiplier={maxTextScale.bar}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton icon="close" label="Close" style={styles.close} onPress={onClose} />
        </View>
        {children}
      </ScrollView>
    </TrueSheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg, borderTopWidth: stroke.outline },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  title: { flex: 1, minWidth: 0 },
  close: { margin: -9 },
})
