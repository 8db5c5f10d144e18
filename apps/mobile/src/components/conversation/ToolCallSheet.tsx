import type { TextPiece } from '@farnod/shared/schema'
import { useCallback, useEffect, useMemo, useState } from 'react'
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
  const [{ text, next }, setShown] = useState<TextPiece>({ text: '', next: 0 })
  const addPiece = useCallback(
    (piece: TextPiece, offset: number) =>
      setShown((shown) => ({ ...piece, text: shown.text.slice(0, offset) + piece.text })),
    [],
  )
  const paging = useTextPieces(ids, call.id, addPiece)
  const { load } = paging
  // A call that ends has more to show.
  useEffect(() => void load(0), [load, call.status])
  const blocks = useMemo(() => toBlocks(markCommand(text, [])), [text])
  return (
    <Sheet title="Input and output" onClose={onClose}>
      <View>
        {blocks.map((block, index) => (
          <CommandBlock key={index} block={block} tier="read" />
        ))}
      </View>
      <MoreText paging={paging} next={next} />
    </Sheet>
  )
}
