import { Pairing } from '../components/pairing/Pairing'
import { Header, Screen } from '../components/ui'
import type { ScreenProps } from '../navigation/types'

export function PairingScreen({ navigation }: ScreenProps<'Pairing'>) {
  return (
    <Screen scroll header={<Header title="Pair a computer" />}>
      <Pairing onPaired={() => navigation.popTo('Tabs', { screen: 'Home' })} />
    </Screen>
  )
}
