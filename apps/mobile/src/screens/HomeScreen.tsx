import { Fleet } from '../components/fleet/Fleet'
import { FleetTitle } from '../components/fleet/FleetTitle'
import { Welcome } from '../components/fleet/Welcome'
import { Screen } from '../components/ui'
import { useMachines } from '../hooks/use-machine'

export function HomeScreen() {
  if (useMachines().length === 0) {
    return (
      <Screen scroll>
        <Welcome />
      </Screen>
    )
  }
  return (
    <Screen header={<FleetTitle />}>
      <Fleet />
    </Screen>
  )
}
