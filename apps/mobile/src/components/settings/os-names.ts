import type { Machine } from '../../services/machine'

export const OS_NAMES: Record<Machine['os'], string> = { macos: 'macOS', linux: 'Linux' }
