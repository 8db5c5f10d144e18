import type { TextPiece } from '@farnod/shared/schema'
import { useCallback, useState } from 'react'
import { useHub } from '../../hooks/use-runtime'
import type { SessionIds } from '../../services/session-key'

/** Pages in an item's long text, a piece at a press. */
export function useTextPieces({ machineId, sessionId }: SessionIds, itemId: string) {
  const hub = useHub()
  const [pieces, setPieces] = useState<(TextPiece & { offset: number })[]>([])
  const [loading, setLoading] = useState(false)
  const [problem, setProblem] = useState<string | null>(null)

  const load = useCallback(
    async (offset: number) => {
      setLoading(true)
      try {
        const piece = await hub.call(machineId, 'timeline.text', { sessionId, itemId, offset })
        setPieces((held) => [...held.filter((each) => each.offset < offset), { ...piece, offset }])
        setProblem(null)
      } catch (error) {
        if (error instanceof Error) setProblem(error.message)
      }
      setLoading(false)
    },
    [hub, itemId, machineId, sessionId],
  )

  return { pieces, loading, problem, load }
}
