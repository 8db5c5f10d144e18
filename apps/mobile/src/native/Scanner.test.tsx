import { act, render, screen } from '@testing-library/react-native'
import encodeQR from 'qr'
import { Platform } from 'react-native'
import { Camera, VisionCamera, useObjectOutput } from 'react-native-vision-camera'
import { Scanner } from './Scanner'

const mockTakeSnapshot = jest.fn()
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {},
  Camera({ ref }) {
    require('react').useImperativeHandle(ref, () => ({ takeSnapshot: mockTakeSnapshot }))
    return null
  },
  isScannedCode: (object) => 'value' in object,
  useObjectOutput: jest.fn((options) => options),
}))
jest.useFakeTimers()

const PAYLOAD = JSON.stringify({
  host: '192.168.1.20',
  port: 7433,
  fingerprint: '9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08',
  code: '408215',
})
const onScan = jest.fn()
const onFault = jest.fn()
const undisposed = new Set()

const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms))
const camera = () => screen.UNSAFE_getByType(Camera).props

async function show(os) {
  jest.replaceProperty(Platform, 'OS', os)
  render(<Scanner onScan={onScan} onFault={onFault} />)
  await wait()
}

/** A preview in which a slightly turned code fills a third of the width. */
function picture(width, height, ink, ground) {
  const modules = encodeQR(PAYLOAD, 'raw')
  const moduleSize = width / 3 / modules.length
  const image = {
    width,
    height,
    dispose: () => undisposed.delete(image),
    resizeAsync: async (...size) => picture(...size, ink, ground),
    async toRawPixelDataAsync() {
      const pixels = new Uint8Array(width * height * 4).fill(255)
      for (let at = 0; at < width * height; at++) {
        const x = ((at % width) - width / 3) / moduleSize
        const y = (((at / width) | 0) - height / 3) / moduleSize
        const isInk = modules[(y - x / 10) | 0]?.[(x + y / 10) | 0]
        pixels.fill(isInk ? ink : ground, at * 4, at * 4 + 3)
      }
      return { width, height, buffer: pixels.buffer, pixelFormat: 'RGBA' }
    },
  }
  undisposed.add(image)
  return image
}

beforeEach(() => {
  jest.clearAllMocks()
  VisionCamera.cameraPermissionStatus = 'not-determined'
  VisionCamera.requestCameraPermission = jest.fn(async () => true)
  mockTakeSnapshot.mockRejectedValue(new Error("PreviewView isn't ready yet!"))
})

test('a refused permission is reported, and the camera stays off', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false)
  await show('ios')

  expect(onFault.mock.calls).toEqual([['denied']])
  expect(screen.UNSAFE_queryByType(Camera)).toBeNull()
})

test('a camera that cannot start is reported', async () => {
  await show('ios')
  camera().onError(new Error('No back camera'))

  expect(onFault.mock.calls).toEqual([['unavailable']])
})

test('iOS reports each code once, however long it stays in view', async () => {
  await show('ios')
  const [{ onObjectsScanned }] = camera().outputs
  onObjectsScanned([{ value: undefined }, { value: PAYLOAD }])
  onObjectsScanned([{ value: 'another' }, { value: PAYLOAD }])

  expect(onScan.mock.calls).toEqual([[PAYLOAD], ['another']])
})

test.each([
  ['dark on light', 40, 220],
  ['light on dark', 220, 40],
])('Android reads a code that is %s from the preview, once', async (_, ink, ground) => {
  await show('android')
  await wait(300)
  expect(onScan).not.toHaveBeenCalled()

  mockTakeSnapshot.mockImplementation(async () => picture(1000, 900, ink, ground))
  await wait(300)

  expect(onScan.mock.calls).toEqual([[PAYLOAD]])
  expect(onFault).not.toHaveBeenCalled()
  expect(undisposed.size).toBe(0)
  expect(useObjectOutput).not.toHaveBeenCalled()
})

test('Android stops looking when the scanner closes', async () => {
  await show('android')
  screen.unmount()
  await wait(1000)

  expect(mockTakeSnapshot).not.toHaveBeenCalled()
})
