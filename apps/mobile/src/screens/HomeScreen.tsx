import { Fleet } from '../components/fleet/Fleet'
import { Welcome } from '../components/fleet/Welcome'
import { Screen } from '../components/ui'
import { useMachines } from '../hooks/use-machine'

export function HomeScreen() {
  const machines = useMachines()
  return <Screen>{machines.length === 0 ? <Welcome /> : <Fleet />}</Screen>
}
