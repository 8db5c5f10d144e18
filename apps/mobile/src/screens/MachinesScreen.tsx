import { MachineRow } from '../components/settings/MachineRow'
import { Banner, Button, Card, EmptyState, Header, Screen } from '../components/ui'
import { useMachines } from '../hooks/use-machine'
import type { ScreenProps } from '../navigation/types'

/** As `farnod phones` lists it. */
const SHORT_ID_LENGTH = 8

export function MachinesScreen({ route, navigation }: ScreenProps<'Machines'>) {
  const machines = useMachines()
  const unrevoked = route.params?.unrevoked
  const pairButton = (
    <Button
      label="Pair a computer"
      icon="qrcode-scan"
      variant={machines.length === 0 ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('Pairing')}
    />
  )
  return (
    <Screen scroll header={<Header title="Machines" />}>
      {unrevoked && (
        <Banner
          role="status"
          tone="warning"
          text={`${unrevoked.name} is removed from this phone, but couldn't be told`}
          detail={`To take this phone off its list, run \`farnod unpair ${unrevoked.phoneId.slice(0, SHORT_ID_LENGTH)}\` on the computer.`}
          onDismiss={() => navigation.setParams({ unrevoked: undefined })}
        />
      )}
      {machines.length === 0 ? (
        <EmptyState
          icon="laptop"
          title="No computers yet"
          message="Run `farnod pair` on the computer, then scan or type its code here."
          action={pairButton}
        />
      ) : (
        <>
          <Card layout="rows">
            {machines.map((machine) => (
              <MachineRow key={machine.id} machine={machine} />
            ))}
          </Card>
          {pairButton}
        </>
      )}
    </Screen>
  )
}
