import { PushSettings } from '../components/notifications/PushSettings'
import { Header, Screen } from '../components/ui'

export function NotificationsScreen() {
  return (
    <Screen scroll header={<Header title="Notifications" />}>
      <PushSettings />
    </Screen>
  )
}
