import { maxTextScale, radius, size, space, stroke, typeStyles } from '@farnod/shared/theme'
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native'
import { useCramped } from '../../hooks/use-cramped'
import { useTheme } from '../../theme/use-theme'
import { IconButton } from '../ui'
import type { useComposer } from './use-composer'

/** On a narrower screen the whole label would wrap inside the empty field. */
const ROOMY_WIDTH = 380

type Props = { label: string; composer: ReturnType<typeof useComposer> }

/** Return adds a line here, and never sends. */
export function MessageField({ label, composer }: Props) {
  const { colors, scheme } = useTheme()
  const { width, fontScale } = useWindowDimensions()
  const cramped = useCramped()
  const { listening, available } = composer.dictation
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.well, borderColor: listening ? colors.red : colors.outline },
      ]}
    >
      <TextInput
        multiline
        maxFontSizeMultiplier={maxTextScale.bar}
        aria-label={label}
        placeholder={width / fontScale < ROOMY_WIDTH ? 'Message' : label}
        placeholderTextColor={colors.soft}
        keyboardAppearance={scheme}
        value={composer.draft.text}
        selection={composer.movedCursor}
        style={[styles.input, cramped && styles.short, { color: colors.ink }]}
        onChangeText={composer.type}
        onSelectionChange={({ nativeEvent }) => composer.select(nativeEvent.selection)}
      />
      <IconButton
        icon={listening ? 'stop' : available ? 'microphone-outline' : 'microphone-off'}
        label={listening ? 'Finish dictating' : 'Dictate'}
        tone={listening ? 'red' : 'ink'}
        disabled={!available}
        onPress={composer.toggleDictation}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: stroke.outline,
    borderRadius: radius.md,
  },
  input: {
    ...typeStyles.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    maxHeight: 132,
    paddingLeft: space.sm + stroke.outline,
    paddingRight: 0,
    paddingTop: 11,
    paddingBottom: 11,
  },
  short: { maxHeight: 88 },
})
