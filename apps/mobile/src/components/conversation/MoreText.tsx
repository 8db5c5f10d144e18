import { Banner, Button } from '../ui'
import type { useTextPieces } from './use-text-pieces'

type Props = {
  paging: ReturnType<typeof useTextPieces>
  /** Where the next piece starts, or null if all is shown. */
  next: number | null
  onPress?: () => void
}

export function MoreText({ paging: { loading, problem, load }, next, onPress }: Props) {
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
