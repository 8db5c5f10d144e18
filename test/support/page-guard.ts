import type { BrowserContext } from '@playwright/test'

/** Chromium logs this for a helper that is down, which is no fault of the app's. */
const FAILED_CONNECTION = /^WebSocket connection to '.*' failed/

const guards = new WeakMap<BrowserContext, Guard>()

/** Notes every console error or warning, and every request that goes past the page and its computers. */
export function guardContext(context: BrowserContext, appUrl: string) {
  const hosts = new Set([new URL(appUrl).host])
  const expectedErrors = [FAILED_CONNECTION]
  const errors: string[] = []
  const urls: string[] = []

  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) errors.push(message.text())
  })
  context.on('weberror', (fault) => errors.push(fault.error().stack ?? fault.error().message))
  context.on('request', (request) => urls.push(request.url()))
  context.on('page', (page) => page.on('websocket', (socket) => urls.push(socket.url())))

  const guard: Guard = {
    allowHost: (host) => void hosts.add(host),
    allowError: (pattern) => void expectedErrors.push(pattern),
    faults: () => [
      ...errors.filter((error) => !expectedErrors.some((pattern) => pattern.test(error))),
      ...urls.filter((url) => !/^(data|blob):/.test(url) && !hosts.has(new URL(url).host)),
    ],
  }
  guards.set(context, guard)
  return guard
}

export type Guard = {
  /** Takes `host:port`. */
  allowHost(host: string): void
  allowError(pattern: RegExp): void
  faults(): string[]
}

export const guardOf = (context: BrowserContext) => guards.get(context)
