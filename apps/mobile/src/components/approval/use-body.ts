import { Refusal, type ApprovalBody } from '@farnod/shared/schema'
import { useEffect, useState } from 'react'
import { useLinkState } from '../../hooks/use-link'
import { useHub } from '../../hooks/use-runtime'
import type { Request } from '../../services/request'

const LOADING = 'This request is large. Loading all of it…'
const NEEDS_LINK = 'This request is large, and loads once the computer is back.'

/** A request's body, fetched if it was too large to come with it; until then, why it is missing. */
export function useBody(machineId: string, { id, body, state }: Request) {
  const hub = useHub()
  const connected = useLinkState(machineId) === 'connected'
  const [fetched, setFetched] = useState<ApprovalBody | null>(null)
  const [refusal, setRefusal] = useState<string | null>(null)
  const wanted = connected && !body && !fetched

  // After a restart, the helper has the body again once the request is back in its reach.
  useEffect(() => {
    if (!wanted) return
    hub.call(machineId, 'approval.get', { id }).then(setFetched, (error: unknown) => {
      if (error instanceof Refusal) setRefusal(error.message)
    })
  }, [hub, machineId, id, wanted, state.status])

  const absence = refusal ?? (connected ? LOADING : NEEDS_LINK)
  return { body: body ?? fetched, absence, refused: refusal !== null }
}
