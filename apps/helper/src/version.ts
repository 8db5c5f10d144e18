import manifest from '../package.json'

export const HELPER_VERSION = manifest.version
