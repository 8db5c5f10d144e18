import type { TextPiece } from '@farnod/shared/schema'
import { useCallback, useState } from 'react'
import { useHub } from '../../hooks/use-runtime'
import type { SessionIds } from '../../services/session-key'

/** Pages in an item's long text, a piece at a press. */
export function useTextPieces(
  { machineId, sessionId }: SessionIds,
  itemId: string,
  onPiece: (piece: TextPiece, offset: number) => void,
) {
  const hub = useHub()
  const [loading, setLoading] = useState(false)
  const [problem, setProblem] = useState<string | null>(null)

  const load = useCallback(
    async (offset: number) => {
      setLoading(true)
      try {
        const piece = await hub.call(machineId, 'timeline.text', { sessionId, itemId, offset })
        onPiece(piece, offset)
        setProblem(piece.text || offset === 0 ? null : 'The computer has no more of this text.')
      } catch (error) {
        if (error instanceof Error) setProblem(error.message)
      }
      setLoading(false)
    },
    [hub, itemId, machineId, onPiece, sessionId],
  )

  return { loading, problem, load }
}
