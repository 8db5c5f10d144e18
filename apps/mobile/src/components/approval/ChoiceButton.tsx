import { reveal } from '@farnod/shared/text'
import { space } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import { Button, Text } from '../ui'
import { HOLD_HINT, type Choice } from './choices'
import { HoldButton } from './HoldButton'
import type { Answering } from './use-answering'

type Props = {
  choice: Choice
  /** All of the request's choices, which decide this one's emphasis. */
  among: Choice[]
  disabled: boolean
  answering: Answering
}

export function ChoiceButton({ choice, among, disabled, answering }: Props) {
  const { stage } = answering
  const label = reveal(choice.label)
  const scope = choice.scope && reveal(choice.scope)

  if (choice.gesture === 'hold') {
    const next = among[among.indexOf(choice) + 1]
    return (
      <View style={[styles.cell, styles.hold]}>
        <HoldButton
          label={choice.id === 'allow' && label === 'Allow' ? 'Hold to allow' : label}
          detail={scope}
          disabled={disabled}
          onHeld={() => answering.complete(choice)}
          onActivate={() => answering.press(choice)}
        />
        {next?.gesture !== 'hold' && (
          <Text variant="small" tone="soft" style={styles.hint}>
            {HOLD_HINT}
          </Text>
        )}
      </View>
    )
  }

  const chosen = stage.name === 'confirming' && stage.choice.id === choice.id
  const leads = choice === among[0] && choice.effect === 'allow'
  const sentences = scope !== null || among.some((each) => !each.scope && each.label.includes(','))
  return (
    <Button
      label={label}
      detail={scope}
      variant={leads || chosen ? 'primary' : 'secondary'}
      align={sentences ? 'start' : 'center'}
      compact={sentences}
      icon={chosen && !sentences ? 'arrow-down' : undefined}
      // The chosen one keeps its colour, to show what "Confirm" would send.
      disabled={disabled && !chosen}
      accessibilityHint={choice.gesture === 'confirm' ? 'Asks you to confirm' : undefined}
      style={styles.cell}
      onPress={() => answering.press(choice)}
    />
  )
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  hold: { gap: space.xs },
  hint: { textAlign: 'center' },
})
