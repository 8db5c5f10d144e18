// The app's own configuration, less the work that `npm run build` has no use for.
import { join } from 'node:path'
import configure from '../rspack.config.mjs'

export default (env) => {
  const config = configure(env)
  const [babelRule] = config.module.rules
  babelRule.use.loader = join(import.meta.dirname, 'sharing-loader.mjs')
  return { ...config, devtool: false }
}
