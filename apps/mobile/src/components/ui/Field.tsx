import { fonts, radius, size, space, stroke, typeStyles } from '@farnod/shared/theme'
import type { Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Prose } from './Prose'
import { Text } from './Text'

type Props = TextInputProps & {
  label: string
  /** Leaves the label to screen readers, where the surroundings already say it. */
  labelHidden?: boolean
  hint?: string
  error?: string | null
  ref?: Ref<TextInput>
}

export function Field({ label, labelHidden = false, hint, error, style, ...rest }: Props) {
  const { colors, scheme } = useTheme()
  return (
    <View style={styles.field}>
      {!labelHidden && (
        <Text aria-hidden variant="label" tone="soft">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.soft}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          {
            color: colors.ink,
            backgroundColor: colors.well,
            borderColor: error ? colors.red : colors.outline,
          },
          style,
        ]}
        {...rest}
      />
      {error ? (
        <Prose role="alert" aria-live="polite" variant="smallStrong" tone="red">
          {error}
        </Prose>
      ) : null}
      {hint && !error ? (
        <Prose variant="small" tone="soft">
          {hint}
        </Prose>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderWidth: stroke.outline,
    borderRadius: radius.md,
    fontFamily: fonts.text,
    fontSize: typeStyles.body.fontSize,
  },
  multiline: { minHeight: 88, maxHeight: 180, textAlignVertical: 'top' },
})
