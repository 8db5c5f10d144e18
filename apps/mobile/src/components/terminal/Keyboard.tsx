import { MAX_TERMINAL_TEXT_LENGTH, type TerminalInput } from '@farnod/shared/schema'
import { fonts, size, space } from '@farnod/shared/theme'
import { useLayoutEffect, useRef, useState } from 'react'
import { StyleSheet, View, type TextInput, type TextInputKeyPressEvent } from 'react-native'
import type { SessionIds } from '../../services/session-key'
import { editTerminalText, useTerminalText } from '../../stores/terminal-texts'
import { Button, Field, Footer } from '../ui'
import { KEY_MARGIN, KeyCap } from './KeyCap'
import { typedCtrlKey, undoSmartPunctuation, withCtrl } from './typing'

const ARROWS = [
  { key: 'Left', icon: 'arrow-left' },
  { key: 'Up', icon: 'arrow-up' },
  { key: 'Down', icon: 'arrow-down' },
  { key: 'Right', icon: 'arrow-right' },
] as const
const BAR_KEYS = 7
const SHORT_LINE_LENGTH = 17
/** Android can report a Backspace just after the change that emptied the field. */
const ECHO_MS = 60

type Props = SessionIds & {
  disabled: boolean
  onSend: (input: TerminalInput) => Promise<boolean>
  /** Given where there is no room for the bar above the pane. */
  onRelease?: () => void
}

/**
 * Text waits in the field until a key sends it. A phone doesn't say when its keyboard is still
 * composing, so sending each change would type half-made words into the pane.
 */
export function Keyboard({ disabled, onSend, onRelease, ...ids }: Props) {
  const text = useTerminalText(ids)
  const field = useRef<TextInput>(null)
  const [isCtrlHeld, setCtrlHeld] = useState(false)
  const isTooLong = text.length > MAX_TERMINAL_TEXT_LENGTH
  const isOff = disabled || isTooLong
  const changedAt = useRef(0)
  useLayoutEffect(() => () => void (changedAt.current = Date.now()), [text])

  function send(key: string | null, typed = text) {
    if (isOff) return
    editTerminalText(ids, () => '')
    setCtrlHeld(false)
    if (typed) {
      void onSend({ text: typed }).then(
        (arrived) => arrived || editTerminalText(ids, (later) => typed + later),
      )
    }
    if (key) void onSend({ key: (isCtrlHeld && withCtrl(key)) || key })
  }

  function change(next: string) {
    const key = isCtrlHeld && typedCtrlKey(text, next)
    if (key) send(key)
    else editTerminalText(ids, () => undoSmartPunctuation(text, next))
  }

  function pressKey(event: TextInputKeyPressEvent) {
    const { nativeEvent } = event
    const isEcho = !('isComposing' in nativeEvent) && Date.now() - changedAt.current < ECHO_MS
    if (nativeEvent.key === 'Backspace' && text === '' && !isEcho) send('BSpace')
    // Browsers ignore `submitBehavior`, and they alone report `isComposing`.
    if (nativeEvent.key === 'Enter' && 'isComposing' in nativeEvent && !nativeEvent.isComposing) {
      event.preventDefault()
      send('Enter')
    }
  }

  function holdCtrl() {
    setCtrlHeld(!isCtrlHeld)
    field.current?.focus()
  }

  return (
    <Footer style={styles.footer}>
      <View style={styles.line}>
        {onRelease && (
          <Button
            compact
            variant="danger"
            label="Release"
            style={styles.release}
            onPress={onRelease}
          />
        )}
        <View style={styles.fill}>
          <Field
            ref={field}
            label="Terminal input"
            labelHidden
            placeholder={isCtrlHeld ? 'Now a letter' : onRelease ? 'Input' : 'Terminal input'}
            error={
              isTooLong ? `Send at most ${MAX_TERMINAL_TEXT_LENGTH} characters at a time.` : null
            }
            value={text}
            // A field of one line would drop the line breaks of a paste.
            multiline
            numberOfLines={text.includes('\n') || text.length > SHORT_LINE_LENGTH ? 3 : 1}
            submitBehavior="submit"
            autoFocus
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            smartInsertDelete={false}
            style={styles.field}
            onChangeText={change}
            onKeyPress={pressKey}
            onSubmitEditing={({ nativeEvent }) => send('Enter', nativeEvent.text)}
          />
        </View>
        <View style={styles.senders}>
          <KeyCap
            label="Type"
            aria-label="Type without Enter"
            disabled={isOff || !text}
            onPress={() => send(null)}
          />
          <KeyCap
            label="Enter"
            icon="keyboard-return"
            disabled={isOff}
            onPress={() => send('Enter')}
          />
        </View>
      </View>
      <View style={styles.barPlace}>
        <View style={styles.bar}>
          <KeyCap label="Esc" disabled={isOff} onPress={() => send('Escape')} />
          <KeyCap label="Ctrl" isHeld={isCtrlHeld} disabled={isOff} onPress={holdCtrl} />
          <KeyCap
            label="Tab"
            accessibilityHint="Hold for Shift-Tab"
            disabled={isOff}
            onPress={() => send('Tab')}
            onLongPress={() => send('BTab')}
          />
          {ARROWS.map(({ key, icon }) => (
            <KeyCap
              key={key}
              label={`${key} arrow`}
              icon={icon}
              disabled={isOff}
              onPress={() => send(key)}
            />
          ))}
        </View>
      </View>
    </Footer>
  )
}

const styles = StyleSheet.create({
  footer: { paddingVertical: space.sm },
  fill: { flex: 1 },
  line: { flexDirection: 'row', gap: KEY_MARGIN, marginRight: -KEY_MARGIN },
  field: { minHeight: size.touch, maxHeight: 2 * size.touch, fontFamily: fonts.code, fontSize: 14 },
  release: { marginRight: KEY_MARGIN, paddingHorizontal: space.sm, alignSelf: 'flex-start' },
  senders: { flexDirection: 'row', width: 104 },
  barPlace: { alignItems: 'center', marginHorizontal: -KEY_MARGIN },
  // On a narrow phone the keys reach into the margins rather than shrink.
  bar: { flexDirection: 'row', width: '100%', minWidth: BAR_KEYS * size.touch },
})
