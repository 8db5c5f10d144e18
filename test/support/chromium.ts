import { homedir } from 'node:os'
import type { LaunchOptions } from '@playwright/test'
import { findProgram, isProgram } from '../../dev/rig/programs'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']
const MAC_PATHS = ['/Applications', `${homedir()}/Applications`].flatMap((folder) =>
  ['Chromium', 'Google Chrome'].map((app) => `${folder}/${app}.app/Contents/MacOS/${app}`),
)

function findChromium(): string {
  const named = process.env.CHROMIUM
  const path = named
    ? findProgram(named)
    : (NAMES.map(findProgram).find(Boolean) ?? MAC_PATHS.find(isProgram))
  if (path) return path
  throw new Error(
    named
      ? `CHROMIUM is "${named}", which is not a program. Set it to Chromium's path, or unset it.`
      : 'The browser tests need Chromium. Install it, or set CHROMIUM to its path.',
  )
}

export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost, EXCLUDE ::1',
    ],
  }
}
