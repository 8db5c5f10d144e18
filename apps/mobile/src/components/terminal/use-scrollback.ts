import type { ScrollbackPage } from '@farnod/shared/schema'
import { useRef, useState } from 'react'
import type { TerminalHandle } from '../../stores/terminal'

/** Every page that was read so far, as one. `takenAt` is on the phone's clock. */
type Past = ScrollbackPage & { takenAt: number }

export type Scrollback = ReturnType<typeof useScrollback>

/** A still copy of the pane's past, so that new output doesn't move what is being read. */
export function useScrollback(terminal: TerminalHandle) {
  const [past, setPast] = useState<Past | null>(null)
  const reading = useRef<Promise<ScrollbackPage> | null>(null)

  function read(page: number, below: Past | null) {
    if (reading.current) return
    const request = terminal.readScrollback(page)
    reading.current = request
    request.then(
      (above) => {
        if (reading.current !== request) return
        reading.current = null
        const rows = [...above.rows, ...(below?.rows ?? [])]
        setPast({ ...above, rows, takenAt: below?.takenAt ?? Date.now() })
      },
      (error: Error) => {
        reading.current = null
        terminal.store.setState({ problem: error.message })
      },
    )
  }

  return {
    past,
    open: () => read(0, null),
    loadEarlier() {
      if (past?.next) read(past.next, past)
    },
    close() {
      reading.current = null
      setPast(null)
    },
  }
}
