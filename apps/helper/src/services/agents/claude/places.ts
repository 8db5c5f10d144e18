import { join } from 'node:path'
import type { Settings } from '../../../settings'

export const PLUGIN_NAME = 'farnod'

/** Where the helper, the plugin and Claude Code find each other. */
export function placesOf(settings: Settings) {
  return {
    plugin: join(settings.claudeConfigFolder, 'skills', PLUGIN_NAME),
    statusFiles: join(settings.claudeConfigFolder, 'sessions'),
    transcripts: join(settings.claudeConfigFolder, 'projects'),
    /** Small files about running sessions, which must outlast the helper. */
    notes: join(settings.stateFolder, 'claude'),
    socketFolder: settings.socketFolder,
    socket: join(settings.socketFolder, 'claude.sock'),
  }
}
export type Places = ReturnType<typeof placesOf>
