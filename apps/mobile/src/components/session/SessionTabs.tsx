import type { SessionTab } from '../../navigation/types'
import { SegmentedTabs } from '../ui'

const TABS = [
  { value: 'conversation', label: 'Conversation' },
  { value: 'diff', label: 'Diff' },
  { value: 'terminal', label: 'Terminal' },
] as const

type Props = { tab: SessionTab; onSelect: (tab: SessionTab) => void }

export function SessionTabs({ tab, onSelect }: Props) {
  return <SegmentedTabs tabs={TABS} selected={tab} onSelect={onSelect} />
}
