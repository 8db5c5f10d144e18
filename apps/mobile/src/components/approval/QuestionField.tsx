import type { Question } from '@farnod/shared/schema'
import { reveal } from '@farnod/shared/text'
import { radius, size, space, stroke } from '@farnod/shared/theme'
import { useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { useTheme } from '../../theme/use-theme'
import { Field, Icon, Text } from '../ui'
import { KeptInView } from './KeptInView'
import { MAX_FIELD_LENGTH, type AnswerForm } from './use-answer-form'

const CONTROLS = {
  one: { role: 'radio', on: 'radiobox-marked', off: 'radiobox-blank' },
  many: { role: 'checkbox', on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const

type Props = { question: Question; form: AnswerForm; disabled: boolean }

export function QuestionField({ question, form, disabled }: Props) {
  const { colors } = useTheme()
  const [typing, setTyping] = useState(false)
  const control = CONTROLS[question.pick]
  const ownAnswer = question.choices.length > 0 ? 'Your own answer' : 'Your answer'
  return (
    <View role="group" aria-label={question.text} style={styles.question}>
      {question.header ? (
        <Text variant="label" tone="soft">
          {reveal(question.header)}
        </Text>
      ) : null}
      <Text variant="strong">{reveal(question.text)}</Text>
      {question.choices.map(({ label, description }, index) => {
        const checked = form.pickedFor(question).includes(label)
        return (
          <Pressable
            key={index}
            role={control.role}
            aria-checked={checked}
            disabled={disabled}
            style={({ pressed }) => [
              styles.choice,
              { borderColor: checked ? colors.blue : colors.hairline },
              pressed && { backgroundColor: colors.well },
            ]}
            onPress={() => form.toggle(question, label)}
          >
            <Icon name={checked ? control.on : control.off} tone={checked ? 'blue' : 'soft'} />
            <View style={styles.words}>
              <Text variant="control">{reveal(label)}</Text>
              {description ? (
                <Text variant="small" tone="soft">
                  {reveal(description)}
                </Text>
              ) : null}
            </View>
          </Pressable>
        )
      })}
      {question.freeText !== 'none' && (
        <KeptInView lasting active={typing}>
          <Field
            labelHidden
            label={ownAnswer}
            placeholder={ownAnswer}
            secureTextEntry={question.freeText === 'secret'}
            readOnly={disabled}
            maxLength={MAX_FIELD_LENGTH}
            value={form.typedFor(question)}
            onChangeText={(text) => form.type(question, text)}
            onFocus={() => setTyping(true)}
            onBlur={() => setTyping(false)}
          />
        </KeptInView>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  question: { gap: space.sm, marginTop: space.sm },
  choice: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderWidth: stroke.outline,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
})
