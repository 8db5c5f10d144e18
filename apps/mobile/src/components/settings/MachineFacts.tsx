import { formatFingerprint } from '@farnod/shared/text'
import { radius, space } from '@farnod/shared/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Machine } from '../../services/machine'
import { useTheme } from '../../theme/use-theme'
import { LastSeen } from '../link/LastSeen'
import { Card, Section, Text } from '../ui'
import { OS_NAMES } from './os-names'

function Fact({ name, children }: { name: string; children: ReactNode }) {
  return (
    <View accessible style={styles.fact}>
      <Text tone="soft">{name}</Text>
      <Text>{children}</Text>
    </View>
  )
}

type Props = { machine: Machine }

export function MachineFacts({ machine }: Props) {
  const { colors } = useTheme()
  return (
    <>
      <Card layout="rows">
        <Fact name="System">{OS_NAMES[machine.os]}</Fact>
        <Fact name="Helper">{machine.helperVersion}</Fact>
        <Fact name="Last seen">
          <LastSeen machineId={machine.id} />
        </Fact>
        <Fact name="Paired">
          {new Date(machine.pairedAt).toLocaleDateString(undefined, {
            day: 'numeric',
            month: 'short',
            year: 'numeric',
          })}
        </Fact>
      </Card>
      <Section
        label="Key fingerprint"
        note="It should match what `farnod pair` shows on the computer."
      >
        <View style={[styles.well, { backgroundColor: colors.well }]}>
          <Text variant="code" selectable>
            {formatFingerprint(machine.id)}
          </Text>
        </View>
      </Section>
    </>
  )
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  well: { padding: space.md, borderRadius: radius.md },
})
