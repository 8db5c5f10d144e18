import { Platform } from 'react-native'
import { deviceName } from './device-name'

afterEach(() => jest.restoreAllMocks())

test.each([
  ['iPhone', 'ios', { interfaceIdiom: 'phone' }],
  ['iPad', 'ios', { interfaceIdiom: 'pad' }],
  ['Pixel 9', 'android', { Model: 'Pixel 9' }],
])('names the %s', (name, os, constants) => {
  jest.replaceProperty(Platform, 'OS', os)
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue(constants)

  expect(deviceName()).toBe(name)
})
