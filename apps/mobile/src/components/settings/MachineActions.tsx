import { space } from '@farnod/shared/theme'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Machine } from '../../services/machine'
import { Button } from '../ui'
import { RemoveSheet } from './RemoveSheet'
import { RenameSheet } from './RenameSheet'

type Props = { machine: Machine }

export function MachineActions({ machine }: Props) {
  const [sheet, setSheet] = useState<'rename' | 'remove' | null>(null)
  const close = () => setSheet(null)
  return (
    <View>
      <View style={styles.actions}>
        <Button
          label="Rename"
          icon="pencil-outline"
          style={styles.action}
          onPress={() => setSheet('rename')}
        />
        <Button
          label="Remove"
          icon="trash-can-outline"
          variant="danger"
          style={styles.action}
          onPress={() => setSheet('remove')}
        />
      </View>
      {sheet === 'rename' && <RenameSheet machine={machine} onClose={close} />}
      {sheet === 'remove' && <RemoveSheet machine={machine} onClose={close} />}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
  action: { flex: 1 },
})
