import type { ReactNode } from 'react'
import { createRoot } from 'react-dom/client'
import { App } from '../../apps/mobile/src/App'
import type { DeviceServices, HapticCue } from '../../apps/mobile/src/services/device'
import { createLinkOpener } from '../../apps/mobile/src/services/link/link-opener'
import { ThemeProvider } from '../../apps/mobile/src/theme/ThemeProvider'
import { createLocalRelay } from '../fake-link/local-relay'
import './fonts.css'
import './page.css'
import { localStore, localVault } from './stand-ins/local-storage'
import { ScannerStandIn, type CodeSource } from './stand-ins/ScannerStandIn'
import { speech, SpeechPrompt } from './stand-ins/SpeechPrompt'
import { checkUser, UserCheckDialog } from './stand-ins/UserCheckDialog'

/** The stand-ins that have no face. Tests, the panel and the console reach them on `window`. */
const standIns = { push: createLocalRelay(), haptics: new Array<HapticCue>() }

declare global {
  interface Window {
    standIns: typeof standIns
  }
}

type Extras = {
  panel?: ReactNode
  codes?: CodeSource
  prepare?: (device: DeviceServices) => Promise<void>
}

export async function mountApp({ panel, codes, prepare }: Extras) {
  window.standIns = standIns
  const device: DeviceServices = {
    deviceName: 'Browser',
    keyVault: localVault,
    openStore: async () => localStore,
    checkUser,
    Scanner: (props) => <ScannerStandIn codes={codes} {...props} />,
    speech,
    playHaptic: (cue) => standIns.haptics.push(cue),
    pushRelay: standIns.push,
    linkOpener: createLinkOpener(WebSocket),
  }

  await prepare?.(device)
  // A phone has its fonts from the start, and lists measure their rows only once.
  await Promise.all(Array.from(document.fonts, (font) => font.load()))

  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <div className="page">
      <main className="page-phone">
        <div className="page-window">
          <div className="page-screen">
            <App device={device} />
            <ThemeProvider>
              <SpeechPrompt />
              <UserCheckDialog />
            </ThemeProvider>
          </div>
        </div>
      </main>
      {panel && <div className="page-side">{panel}</div>}
    </div>,
  )
}
