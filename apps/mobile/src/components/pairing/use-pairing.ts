import { useEffect, useRef, useState } from 'react'
import { useRuntime } from '../../hooks/use-runtime'
import { LinkFault } from '../../services/link/daemon-link'
import { parseAddress, parseCode, parseScan } from '../../services/link/pairing-input'
import { pairMachine, type PairingInput } from '../../stores/machines'

type Way = 'scan' | 'typing'

/** Each error stands beside what caused it. */
export type PairingErrors = Partial<Record<'scan' | 'address' | 'code' | 'form', string>>

function placeError(error: unknown, way: Way): PairingErrors {
  const { code, message } =
    error instanceof LinkFault
      ? error
      : {
          code: null,
          message:
            "This phone couldn't store its key. Run `farnod pair` for a new code, and try again.",
        }
  if (way === 'scan') return { scan: message }
  if (code === 'unreachable') return { address: message }
  if (code === 'wrong_code' || code === 'no_code') return { code: message }
  return { form: message }
}

export function usePairing(onPaired: () => void) {
  const runtime = useRuntime()
  const [busy, setBusy] = useState<Way | null>(null)
  const [errors, setErrors] = useState<PairingErrors>({})
  const attempt = useRef<AbortController | null>(null)

  useEffect(() => () => attempt.current?.abort(), [])

  async function pair(input: PairingInput, way: Way) {
    // A camera reports one code many times over, and each attempt costs one of the code's tries.
    if (attempt.current) return
    const { signal } = (attempt.current = new AbortController())
    setErrors({})
    setBusy(way)
    try {
      await pairMachine(runtime, input, signal)
      runtime.device.playHaptic('success')
      if (!signal.aborted) onPaired()
    } catch (error) {
      if (signal.aborted) return
      runtime.device.playHaptic('failure')
      attempt.current = null
      setErrors(placeError(error, way))
      setBusy(null)
    }
  }

  function pairByScan(text: string) {
    const scan = parseScan(text)
    if (scan.ok) void pair(scan.value, 'scan')
    else setErrors({ scan: scan.message })
    return scan.ok
  }

  function pairByTyping(addressText: string, codeText: string) {
    const address = parseAddress(addressText)
    const code = parseCode(codeText)
    if (address.ok && code.ok) {
      void pair({ addresses: [address.value], code: code.value, fingerprint: null }, 'typing')
    } else {
      setErrors({
        address: address.ok ? undefined : address.message,
        code: code.ok ? undefined : code.message,
      })
    }
  }

  return { busy, errors, setErrors, pairByScan, pairByTyping }
}
