const { configure } = require('@testing-library/react-native')

configure({ asyncUtilTimeout: 10_000 })

jest.mock('@lodev09/react-native-true-sheet', () =>
  require('@lodev09/react-native-true-sheet/mock'),
)
jest.mock('react-native-enriched-markdown', () => require('react-native-enriched-markdown/jest'))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
// FlashList draws only the rows that it has measured, and nothing has a size under Jest.
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: (props) =>
    require('react').createElement(require('react-native').FlatList, {
      initialNumToRender: 500,
      ...props,
    }),
}))

// The preset's views lack this method of the real ones.
require('react-native').View.prototype.getBoundingClientRect = () => ({ top: 0 })
