import { NavigationContainerRefContext } from '@react-navigation/native'
import { useContext, useEffect, useState } from 'react'
import * as z from 'zod/mini'
import { useRuntime } from '../../hooks/use-runtime'
import type { SessionIds } from '../../services/session-key'
import { usePushStore } from '../../stores/push'

const SHOWN_MS = 6000

/** With the id of the request that raised it, unless a push did. */
type Alert = SessionIds & { requestId?: string }

const conversationRoute = z.object({
  machineId: z.string(),
  sessionId: z.string(),
  tab: z.optional(z.enum(['conversation', 'terminal'])),
})

/** The session that has just asked for the user, unless its prompt is already on screen. */
export function useAlert() {
  const { hub, device } = useRuntime()
  const navigation = useContext(NavigationContainerRefContext)
  const [alert, setAlert] = useState<Alert | null>(null)

  useEffect(() => {
    function raise(raised: Alert) {
      const shown = conversationRoute.safeParse(navigation?.getCurrentRoute()?.params).data
      if (shown?.machineId === raised.machineId && shown.sessionId === raised.sessionId) return
      device.playHaptic('attention')
      setAlert(raised)
    }
    const stops = [
      hub.on('approval.opened', (machineId, { sessionId, id }) =>
        raise({ machineId, sessionId, requestId: id }),
      ),
      hub.on('approval.answered', (_machineId, { id }) =>
        setAlert((current) => (current?.requestId === id ? null : current)),
      ),
      device.pushRelay?.onMessage(({ machineId, sessionId }) => {
        if (usePushStore.getState()[machineId]) raise({ machineId, sessionId })
      }),
    ]
    return () => stops.forEach((stop) => stop?.())
  }, [device, hub, navigation])

  useEffect(() => {
    if (!alert) return
    const timer = setTimeout(() => setAlert(null), SHOWN_MS)
    return () => clearTimeout(timer)
  }, [alert])

  return { alert, dismiss: () => setAlert(null) }
}
