import { formatAddress, PROTOCOL_VERSION, type Address } from '@farnod/shared/schema'
import { LinkFault } from './daemon-link'

const NEW_CODE = 'Run `farnod pair` on the computer for a new one.'

const CODE_MESSAGES = {
  no_code: "The computer isn't waiting for a phone. Run `farnod pair` there for a code.",
  code_expired: `That code has expired. ${NEW_CODE}`,
  code_used: `That code has already been used. ${NEW_CODE}`,
  code_exhausted: `That code was tried too many times. ${NEW_CODE}`,
}

/** Every way in which a link fails, in the words that the user reads. */
export const faults = {
  unreachable: (address?: Address) =>
    new LinkFault(
      'unreachable',
      `Can't reach the computer${address ? ` at ${formatAddress(address)}` : ''}. Check that the helper is running, that this phone is on the same Wi-Fi or private network, and that Farnod may use the local network.`,
    ),
  notAHelper: (address: Address) =>
    new LinkFault(
      'unreachable',
      `Something other than the helper answers at ${formatAddress(address)}. \`farnod status\` on the computer shows its address.`,
    ),
  incompatible: (helperVersion: number) =>
    new LinkFault(
      'incompatible',
      helperVersion < PROTOCOL_VERSION
        ? "The helper's version is too old for this app. Update the helper on the computer."
        : "The helper's version is too new for this app. Update the app.",
    ),
  unreadable: (code: 'incompatible' | 'lost') =>
    new LinkFault(
      code,
      "This app can't read what the helper sent. Update the app and the helper to the same version.",
    ),
  wrongCode: () =>
    new LinkFault(
      'wrong_code',
      'Wrong code. Check the six digits that `farnod pair` shows on the computer.',
    ),
  noCode: (reason: keyof typeof CODE_MESSAGES) => new LinkFault('no_code', CODE_MESSAGES[reason]),
  notSaved: (reason: string) => new LinkFault('not_saved', reason),
  wrongFingerprint: (address: Address) =>
    new LinkFault(
      'wrong_key',
      `The computer at ${formatAddress(address)} doesn't have the fingerprint in this QR code. Check that this phone is on the right network, then scan a new code from \`farnod pair\`.`,
    ),
  wrongKey: (address: Address) =>
    new LinkFault(
      'wrong_key',
      `A computer with another key answers at ${formatAddress(address)}. If yours has moved, edit its address. If its helper was set up afresh, pair again.`,
    ),
  unpaired: () =>
    new LinkFault('unpaired', 'The computer has unpaired this phone. Pair again to use it.'),
  notSent: () => new LinkFault('not_sent', 'Not connected to the computer, so nothing was sent.'),
  lost: () =>
    new LinkFault(
      'lost',
      'The link failed before the computer replied. It may or may not have acted.',
    ),
}
