import type { ComponentType } from 'react'
import type { LinkOpener } from './link/daemon-link'

/** Secrets that never leave this device, not even in a backup. */
export interface KeyVault {
  read(name: string): Promise<string | null>
  write(name: string, secret: string): Promise<void>
  remove(name: string): Promise<void>
}

export interface KeyValueStore {
  read(key: string): string | null
  write(key: string, value: string): void
  remove(key: string): void
}

/** `unavailable` means that the device has neither biometrics nor a passcode. */
export type UserCheckResult = 'passed' | 'failed' | 'unavailable'

export type ScannerFault = 'denied' | 'unavailable'
export type ScannerProps = {
  onScan: (text: string) => void
  onFault: (fault: ScannerFault) => void
}

export type SpeechFault = 'denied' | 'unsupported' | 'failed'
export type SpeechListener = {
  /** All that was heard since `start`. Each call replaces the one before. */
  onTranscript: (text: string) => void
  /** Comes once and last, however the dictation ended. */
  onEnd: (fault: SpeechFault | null) => void
}

/** The system's recognizer, on the device only. */
export interface Speech {
  /** Asks the user for nothing, so a permission that is still undecided is no fault. */
  check(): Promise<SpeechFault | null>
  start(listener: SpeechListener): void
  stop(): void
}

export type HapticCue = 'holdStarted' | 'holdCompleted' | 'success' | 'failure' | 'attention'

export type PushMessage = { machineId: string; sessionId: string; kind: string }

export interface PushRelay {
  /** Asks the system for this device's push token. */
  token(): Promise<string>
  register(machineId: string, token: string): Promise<void>
  unregister(machineId: string): Promise<void>
  onMessage(handler: (message: PushMessage) => void): () => void
}

/** What an entry point hands to the app. */
export type DeviceServices = {
  /** What `farnod phones` calls this phone. */
  deviceName: string
  keyVault: KeyVault
  openStore: () => Promise<KeyValueStore>
  /** Biometrics, or else the passcode. */
  checkUser: (reason: string) => Promise<UserCheckResult>
  /** Fills its parent with the camera's view. */
  Scanner: ComponentType<ScannerProps>
  speech: Speech
  playHaptic: (cue: HapticCue) => void
  /** Null in a build that has no relay. */
  pushRelay: PushRelay | null
  linkOpener: LinkOpener
}
