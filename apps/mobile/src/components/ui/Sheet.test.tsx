import { TrueSheet } from '@lodev09/react-native-true-sheet'
import { render, screen } from '@testing-library/react-native'
import { Sheet } from './Sheet'

function raiseSheet() {
  render(<Sheet title="Rename" onClose={() => {}} />)
  return screen.UNSAFE_getByType(TrueSheet).instance
}

test('a sheet that is unmounted is also dismissed, since iOS would leave it standing', () => {
  const sheet = raiseSheet()
  screen.unmount()
  expect(sheet.dismiss).toHaveBeenCalledTimes(1)
})

test('a sheet that was swiped away is not dismissed again', () => {
  const sheet = raiseSheet()
  sheet.props.onWillDismiss()
  screen.unmount()
  expect(sheet.dismiss).not.toHaveBeenCalled()
})
