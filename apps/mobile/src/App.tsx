import { AppProviders } from './AppProviders'
import { Alerts } from './components/notifications/Alerts'
import { RootNavigator } from './navigation/RootNavigator'
import type { DeviceServices } from './services/device'
import { ThemeProvider } from './theme/ThemeProvider'

type Props = { device: DeviceServices }

export function App({ device }: Props) {
  return (
    <ThemeProvider>
      <AppProviders device={device}>
        <RootNavigator />
        <Alerts />
      </AppProviders>
    </ThemeProvider>
  )
}
