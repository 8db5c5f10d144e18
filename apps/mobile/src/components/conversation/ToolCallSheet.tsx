import { useEffect, useMemo } from 'react'
import { View } from 'react-native'
import type { SessionIds } from '../../services/session-key'
import { CommandBlock } from '../approval/CommandBlock'
import { markCommand, toBlocks } from '../approval/mark-command'
import { Sheet } from '../ui'
import { MoreText } from './MoreText'
import type { ToolCall } from './rows'
import { useTextPieces } from './use-text-pieces'

type Props = { ids: SessionIds; call: ToolCall; onClose: () => void }

export function ToolCallSheet({ ids, call, onClose }: Props) {
  const paging = useTextPieces(ids, call.id)
  const { load, pieces } = paging
  useEffect(() => void load(0), [load])
  const blocks = useMemo(
    () => toBlocks(markCommand(pieces.map(({ text }) => text).join(''), [])),
    [pieces],
  )
  return (
    <Sheet title="Input and output" onClose={onClose}>
      <View>
        {blocks.map((block, index) => (
          <CommandBlock key={index} block={block} tier="read" />
        ))}
      </View>
      <MoreText paging={paging} start={0} />
    </Sheet>
  )
}
