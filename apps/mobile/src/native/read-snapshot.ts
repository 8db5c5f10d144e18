import decodeQR from 'qr/decode.js'
import type { Image } from 'react-native-nitro-image'
import type { CameraRef } from 'react-native-vision-camera'

/** Enough for a code that fills a third of the view, and little enough to decode between frames. */
const SHORT_SIDE_PX = 640

/** The text of the QR code in view. Null without one, or while the preview has no picture. */
export async function readSnapshot(
  camera: Pick<CameraRef, 'takeSnapshot'>,
): Promise<string | null> {
  let snapshot: Image | undefined
  let reduced: Image | undefined
  try {
    snapshot = await camera.takeSnapshot()
    const scale = Math.min(1, SHORT_SIDE_PX / Math.min(snapshot.width, snapshot.height))
    reduced = await snapshot.resizeAsync(
      Math.round(snapshot.width * scale),
      Math.round(snapshot.height * scale),
    )
    const { width, height, buffer } = await reduced.toRawPixelDataAsync()
    return decodeQR({ width, height, data: new Uint8Array(buffer) })
  } catch {
    return null
  } finally {
    // Each holds megabytes, which must not wait for the garbage collector.
    snapshot?.dispose()
    reduced?.dispose()
  }
}
