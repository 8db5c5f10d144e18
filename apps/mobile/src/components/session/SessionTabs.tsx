import { maxTextScale } from '@farnod/shared/theme'
import { useCramped } from '../../hooks/use-cramped'
import type { SessionTab } from '../../navigation/types'
import { SegmentedTabs } from '../ui'

const TABS = [
  { value: 'conversation', label: 'Conversation' },
  { value: 'diff', label: 'Diff' },
  { value: 'terminal', label: 'Terminal' },
] as const

type Props = { tab: SessionTab; onSelect: (tab: SessionTab) => void }

export function SessionTabs({ tab, onSelect }: Props) {
  // Where height is short they share their row with the back button, and have no room to grow.
  const maxScale = useCramped() ? 1 : maxTextScale.tight
  return (
    <SegmentedTabs
      tabs={TABS}
      selected={tab}
      maxFontSizeMultiplier={maxScale}
      onSelect={onSelect}
    />
  )
}
