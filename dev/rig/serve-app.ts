import type { IncomingMessage, ServerResponse } from 'node:http'
import { rspack, type Stats } from '@rspack/core'
import { RspackDevServer } from '@rspack/dev-server'
import { browserConfig } from '../browser/rspack-config'
import { LOOPBACK, portOf } from './loopback'

export type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void

type Serving =
  /** One production build with nothing beside the app, which later edits leave alone. */
  | { purpose: 'test' }
  /** The page has the panel, which talks to `control`, and reloads on every edit. */
  | { purpose: 'demo'; port: number; control: Middleware }

/** Builds the browser app in memory, so that runs side by side share no files, and serves it. */
export async function serveApp(serving: Serving) {
  const demo = serving.purpose === 'demo'
  const compiler = rspack({
    ...browserConfig({ mode: demo ? 'development' : 'production', demo }),
    stats: demo ? 'errors-only' : 'none',
    infrastructureLogging: { level: 'error' },
    watchOptions: { ignored: demo ? /node_modules|\.rig/ : /./ },
  })
  const built = new Promise<Stats>((resolve) => compiler.hooks.done.tap('serveApp', resolve))
  const server = new RspackDevServer(
    {
      host: LOOPBACK,
      static: false,
      // On loopback, gzip would only cost each page load its time.
      compress: false,
      hot: false,
      setupExitSignals: false,
      ...(demo
        ? {
            port: serving.port,
            client: { logging: 'error', overlay: { errors: true, warnings: false } },
            setupMiddlewares: (others) => [
              { name: 'control', middleware: serving.control },
              ...others,
            ],
          }
        : { port: 0, client: false, liveReload: false, webSocketServer: false }),
    },
    compiler,
  )
  await server.start()
  const stats = await built
  if (stats.hasErrors() && !demo) {
    await server.stop()
    throw new Error(`The app does not build:\n${stats.toString('errors-only')}`)
  }
  return { url: `http://${LOOPBACK}:${portOf(server.server)}`, stop: () => server.stop() }
}
