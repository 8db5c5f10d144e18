import { readModules, type BundledModule } from './bundled-modules'
import { ABSENT_ON_PHONES } from './hermes'

const PRODUCT = /^(apps\/mobile\/(index\.js|\w+\.json|assets\/|src\/)|packages\/shared\/src\/)/
const NETWORK = new Set(['fetch', 'navigator.sendBeacon', 'WebSocket', 'XMLHttpRequest'])

/** By library or file. Read the code before you add to this. */
const ALLOWED: Record<string, string[]> = {
  'apps/mobile/src/native/phone.ts': ['WebSocket'],
  // React Native's `fetch` itself.
  'whatwg-fetch': ['XMLHttpRequest'],
  // In parts that the app never calls: asynchronous signing, BarcodeDetector, GIFs and SvgUri.
  '@noble/ed25519': ['crypto.subtle'],
  qr: ['DOMException', 'document', 'createImageBitmap', '.toBase64()'],
  'react-native-svg': ['fetch'],
  // Behind a test for the browser or for the global.
  '@react-navigation/elements': ['ResizeObserver'],
  react: ['dispatchEvent'],
  'react-native': ['document', 'dispatchEvent'],
  'react-native-mmkv': ['FinalizationRegistry'],
  'react-native-reanimated': [
    'AbsoluteOrientationSensor',
    'Accelerometer',
    'GravitySensor',
    'Gyroscope',
    'location',
  ],
}

function faultsOf({ path, uses, probes }: BundledModule): string[] {
  const library = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1]
  if (!library && (!PRODUCT.test(path) || path.includes('.test.'))) {
    return [`${path} is not product source.`]
  }

  return [...uses].flatMap((name) => {
    if (ALLOWED[library ?? path]?.includes(name)) return []
    if (NETWORK.has(name)) return `${path} uses ${name}, but only the link may use the network.`
    if (!ABSENT_ON_PHONES.has(name) || (library && probes.has(name))) return []
    return `${path} uses ${name}, which Hermes lacks.`
  })
}

/** Finds code that must not ship, could report to someone, or would throw on a phone. */
export function auditBundle(bundle: string): string[] {
  return readModules(bundle).flatMap(faultsOf)
}
