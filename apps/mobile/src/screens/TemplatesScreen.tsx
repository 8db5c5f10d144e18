import { TemplateList } from '../components/templates/TemplateList'
import { Header, Screen } from '../components/ui'

export function TemplatesScreen() {
  return (
    <Screen scroll header={<Header title="Templates" />}>
      <TemplateList />
    </Screen>
  )
}
