import { AGENT_NAMES } from '@farnod/shared/schema'
import { size, space } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import { Button, Icon, Text } from '../../../apps/mobile/src/components/ui'
import type { SeatView } from '../../demo/control-api'

const REPLIES = [
  { reply: 'yes', label: 'Yes' },
  { reply: 'no', label: 'No' },
] as const

type Props = { seat: SeatView; disabled: boolean; onAnswer: (reply: 'yes' | 'no') => void }

export function SeatRow({ seat, disabled, onAnswer }: Props) {
  return (
    <View role="group" aria-label={seat.title} style={styles.row}>
      <View style={styles.words}>
        <Text variant="control">{seat.title}</Text>
        <Text variant="small" tone="soft">
          {AGENT_NAMES[seat.agent]} · {seat.state}
        </Text>
      </View>
      {seat.state === 'waiting' && (
        <>
          <Icon name="keyboard-outline" tone="soft" />
          {REPLIES.map(({ reply, label }) => (
            <Button
              key={reply}
              compact
              label={label}
              aria-label={`${label}, at the keyboard`}
              disabled={disabled}
              onPress={() => onAnswer(reply)}
            />
          ))}
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  words: { flex: 1 },
})
