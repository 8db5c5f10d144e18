import { StrandedTexts } from '../components/compose/StrandedTexts'
import { About } from '../components/settings/About'
import { SettingsMenu } from '../components/settings/SettingsMenu'
import { PageTitle, Screen } from '../components/ui'

export function SettingsScreen() {
  return (
    <Screen scroll header={<PageTitle title="Settings" />}>
      <SettingsMenu />
      <StrandedTexts />
      <About />
    </Screen>
  )
}
