import { serveApp } from '../../dev/rig/serve-app'

export default async function serveAppForTests() {
  const app = await serveApp({ purpose: 'test' })
  process.env.FARNOD_APP_URL = app.url
  return app.stop
}
