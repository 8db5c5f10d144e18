import { space } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import { Button } from '../ui'

type Props = { onRename: () => void; onRemove: () => void }

export function MachineActions({ onRename, onRemove }: Props) {
  return (
    <View style={styles.actions}>
      <Button label="Rename" icon="pencil-outline" style={styles.action} onPress={onRename} />
      <Button
        label="Remove"
        icon="trash-can-outline"
        variant="danger"
        style={styles.action}
        onPress={onRemove}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
  action: { flex: 1 },
})
