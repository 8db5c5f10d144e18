import type { DiffFile } from '@farnod/shared/schema'
import { countOf } from '@farnod/shared/text'
import { useState } from 'react'
import { FileDiff } from '../diff/FileDiff'
import { Button } from '../ui'

export const FILES_A_STEP = 8

type Props = { files: DiffFile[] }

/** Draws files in steps, so that an edit of hundreds opens at once. */
export function EditedFiles({ files }: Props) {
  const [shown, setShown] = useState(FILES_A_STEP)
  return (
    <>
      {files.slice(0, shown).map((file, index) => (
        <FileDiff key={index} file={file} />
      ))}
      {files.length > shown && (
        <Button
          compact
          label="Show more files"
          detail={`${countOf(files.length - shown, 'file')} not shown yet`}
          onPress={() => setShown(shown + FILES_A_STEP)}
        />
      )}
    </>
  )
}
