import { size, space } from '@farnod/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '../../theme/use-theme'

/** The page's margins on a phone, and a centred column on a tablet. */
export const column = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
  paddingHorizontal: space.lg,
} satisfies ViewStyle

/** Leaves room under a focused field for its error and the form's button. */
const KEYBOARD_CLEARANCE = 120

type Props = {
  header?: ReactNode
  /** Puts the children in a scrolling column. Otherwise they get the full width, and use `column`. */
  scroll?: boolean
  contentStyle?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Keeps a page clear of the status bar, the screen's sides and the keyboard. */
export function Screen({ header, scroll = false, contentStyle, children }: Props) {
  const { colors } = useTheme()
  const { top, left, right, bottom } = useSafeAreaInsets()
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.paper, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {header}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            column,
            styles.content,
            { paddingBottom: bottom + space.xl },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        // The keyboard covers the home bar, so the room that a footer leaves for it isn't needed.
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={[styles.fill, contentStyle]}
        >
          {children}
        </KeyboardAvoidingView>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.xs },
})
