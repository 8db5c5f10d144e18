import { TIERS, type AgentKind } from '@farnod/shared/schema'
import { space } from '@farnod/shared/theme'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner, Button, Card, Text } from '../../../apps/mobile/src/components/ui'
import type { Action, ComputerView } from '../../demo/control-api'
import { act } from './control-client'
import { RaiseButton } from './RaiseButton'
import { SeatRow } from './SeatRow'

type Props = { computer: ComputerView; agent: AgentKind; onActed: () => Promise<void> }

export function ComputerCard({ computer, agent, onActed }: Props) {
  const [busy, setBusy] = useState(false)
  const [fault, setFault] = useState<string | null>(null)
  const isCut = computer.network === 'cut'

  async function perform(action: Action) {
    setBusy(true)
    setFault(null)
    await act(computer.id, action).catch((error: Error) => setFault(error.message))
    await onActed()
    setBusy(false)
  }

  return (
    <Card layout="rows" role="group" aria-label={computer.name} aria-busy={busy}>
      <View style={[styles.section, styles.row]}>
        <View style={styles.words}>
          <Text variant="title">{computer.name}</Text>
          <Text variant="small" tone="soft" selectable>
            {computer.address} · code {computer.code}
          </Text>
        </View>
        <Button
          compact
          label={isCut ? 'Restore network' : 'Cut network'}
          variant={isCut ? 'primary' : 'secondary'}
          disabled={busy}
          onPress={() => perform({ do: isCut ? 'restore' : 'cut' })}
        />
      </View>
      <View style={styles.section}>
        <Text variant="label" tone="soft">
          Raise a request
        </Text>
        <View style={styles.row}>
          {TIERS.map((tier) => (
            <RaiseButton
              key={tier}
              tier={tier}
              disabled={busy}
              onPress={() => perform({ do: 'raise', agent, tier })}
            />
          ))}
        </View>
        {fault && <Banner tone="error" text={fault} onDismiss={() => setFault(null)} />}
      </View>
      {computer.seats
        .filter(({ state }) => state !== 'ended')
        .map((seat) => (
          <SeatRow
            key={seat.id}
            seat={seat}
            disabled={busy}
            onAnswer={(reply) => perform({ do: 'answer', seatId: seat.id, reply })}
          />
        ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  section: { gap: space.sm, padding: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
})
