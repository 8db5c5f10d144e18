import { fireEvent, screen } from '@testing-library/react-native'
import { createFakeDevice, launchPart, press } from '../../../../../dev/fake-link'
import { TemplateList } from './TemplateList'

const fill = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)

test('templates are made, edited and deleted, and stay so after a restart', async () => {
  const device = createFakeDevice([])
  await launchPart(device, <TemplateList />)
  await press('New template')
  fill('Label', ' Lint ')
  await press('Save')
  expect(screen.getByText('Write the text that the chip inserts.')).toBeVisible()
  fill('Text', 'Run the linter.')
  await press('Save')

  await press(/^Explain first/)
  fill('Text', 'Plan, then wait.')
  await press('Save')
  await press(/^Commit/)
  await press('Delete')
  await press('Delete the template')

  screen.unmount()
  await launchPart(device, <TemplateList />)
  expect(screen.getByText('Run the linter.')).toBeVisible()
  expect(screen.getByText('Plan, then wait.')).toBeVisible()
  expect(screen.queryByText('Commit')).toBeNull()
})

test('closing the sheet asks before it drops typed text', async () => {
  await launchPart(createFakeDevice([]), <TemplateList />)
  await press('New template')
  fill('Text', 'Not finished')
  await press('Close')
  await press('Keep editing')
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Not finished')
})
