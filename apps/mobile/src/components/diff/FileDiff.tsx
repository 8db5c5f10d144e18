import type { DiffFile } from '@farnod/shared/schema'
import { memo } from 'react'
import { View } from 'react-native'
import { Card } from '../ui'
import { FileBody } from './FileBody'
import { FileHeading } from './FileHeading'

type Props = { file: DiffFile }

export const FileDiff = memo(function FileDiff({ file }: Props) {
  return (
    <Card layout="rows">
      <View>
        <FileHeading file={file} />
        <FileBody file={file} />
      </View>
    </Card>
  )
})
