import { useEffect, useLayoutEffect, useRef } from 'react'
import type { HubEvents } from '../services/link/link-hub'
import { useHub } from './use-runtime'

/** Hears one machine's events while the component is mounted. The handler needn't be stable. */
export function useLinkEvent<N extends keyof HubEvents>(
  machineId: string,
  name: N,
  handler: (data: HubEvents[N]) => void,
) {
  const hub = useHub()
  const latest = useRef(handler)
  useLayoutEffect(() => {
    latest.current = handler
  })
  useEffect(
    () =>
      hub.on(name, (source, data) => {
        if (source === machineId) latest.current(data)
      }),
    [hub, machineId, name],
  )
}
