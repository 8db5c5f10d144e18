import { formatAddress } from '@farnod/shared/schema'
import { size, space } from '@farnod/shared/theme'
import { StyleSheet, View } from 'react-native'
import { useLinkState } from '../../hooks/use-link'
import { addressesOf, type Machine } from '../../services/machine'
import { Badge, Card, ListRow, Section, Text } from '../ui'

type Props = { machine: Machine; onEdit: () => void }

export function MachineAddresses({ machine, onEdit }: Props) {
  const isConnected = useLinkState(machine.id) === 'connected'
  return (
    <Section
      label="Where to reach it"
      note="Farnod tries each address, and connects only to this key."
    >
      <Card layout="rows">
        {addressesOf(machine)
          .map(formatAddress)
          .map((address, index) => (
            <View key={address} style={styles.row}>
              <Text variant="code" selectable style={styles.address}>
                {address}
              </Text>
              {index === 0 && isConnected && <Badge label="In use" />}
            </View>
          ))}
        <ListRow title="Edit the address" onPress={onEdit} />
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  address: { flexGrow: 1, maxWidth: '100%' },
})
