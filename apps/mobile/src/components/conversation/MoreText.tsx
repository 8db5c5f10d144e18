import { Banner, Button } from '../ui'
import type { useTextPieces } from './use-text-pieces'

type Props = {
  paging: ReturnType<typeof useTextPieces>
  /** Where the first piece starts, or null if there is nothing to page. */
  start: number | null
  onPress?: () => void
}

export function MoreText({ paging: { pieces, loading, problem, load }, start, onPress }: Props) {
  const last = pieces[pieces.length - 1]
  const next = last ? last.next : start
  if (next === null) return null
  return (
    <>
      {problem && <Banner tone="error" text={problem} />}
      <Button
        compact
        label={problem ? 'Try again' : 'Show more'}
        busy={loading}
        onPress={() => {
          onPress?.()
          void load(next)
        }}
      />
    </>
  )
}
