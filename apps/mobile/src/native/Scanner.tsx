import { useEffect, useEffectEvent, useRef, useState, type ComponentProps } from 'react'
import { Platform, StyleSheet } from 'react-native'
import {
  Camera,
  VisionCamera,
  isScannedCode,
  useObjectOutput,
  type CameraRef,
  type ScannedObjectType,
} from 'react-native-vision-camera'
import type { ScannerProps } from '../services/device'
import { readSnapshot } from './read-snapshot'

const QR_ONLY: ScannedObjectType[] = ['qr']
const SNAPSHOT_PAUSE_MS = 150

export function Scanner({ onScan, onFault }: ScannerProps) {
  const [isAllowed, setAllowed] = useState(VisionCamera.cameraPermissionStatus === 'authorized')
  const reportFault = useEffectEvent(onFault)
  const seen = useRef(new Set<string>())

  useEffect(() => {
    if (isAllowed) return
    VisionCamera.requestCameraPermission().then(
      (granted) => (granted ? setAllowed(true) : reportFault('denied')),
      () => reportFault('unavailable'),
    )
  }, [isAllowed])

  // A code stays in view for many frames, and a pairing code allows only a few tries.
  function reportOnce(text: string) {
    if (seen.current.has(text)) return
    seen.current.add(text)
    onScan(text)
  }

  if (!isAllowed) return null
  const Reader = Platform.OS === 'ios' ? SystemReader : SnapshotReader
  return <Reader onScan={reportOnce} onFault={onFault} />
}

function SystemReader({ onScan, onFault }: ScannerProps) {
  const output = useObjectOutput({
    types: QR_ONLY,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) if (value) onScan(value)
    },
  })
  return <BackCamera outputs={[output]} onFault={onFault} />
}

/** Android has no reader of its own, and ML Kit reports to Google. */
function SnapshotReader({ onScan, onFault }: ScannerProps) {
  const camera = useRef<CameraRef>(null)
  const reportScan = useEffectEvent(onScan)

  useEffect(() => {
    let isMounted = true
    let timer = setTimeout(look, SNAPSHOT_PAUSE_MS)

    async function look() {
      const text = camera.current && (await readSnapshot(camera.current))
      if (!isMounted) return
      timer = setTimeout(look, SNAPSHOT_PAUSE_MS)
      if (text) reportScan(text)
    }

    return () => {
      isMounted = false
      clearTimeout(timer)
    }
  }, [])

  // Only the compatible preview can be clipped to its parent's corners.
  return <BackCamera ref={camera} implementationMode="compatible" onFault={onFault} />
}

type BackCameraProps = Pick<ScannerProps, 'onFault'> & Partial<ComponentProps<typeof Camera>>

function BackCamera({ onFault, ...props }: BackCameraProps) {
  return (
    <Camera
      device="back"
      isActive
      orientationSource="interface"
      style={styles.camera}
      onError={() => onFault('unavailable')}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  camera: { flex: 1, alignSelf: 'stretch' },
})
