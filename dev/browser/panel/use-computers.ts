import { useCallback, useEffect, useState } from 'react'
import type { ComputerView } from '../../demo/control-api'
import { listComputers } from './control-client'

const REFRESH_MS = 1000

type Listing = { computers: ComputerView[]; fault: string | null }

/** The demo computers as they are, kept fresh for as long as they are on show. */
export function useComputers(shown: boolean) {
  const [listing, setListing] = useState<Listing>({ computers: [], fault: null })

  const refresh = useCallback(
    () =>
      listComputers().then(
        (computers) => setListing({ computers, fault: null }),
        (error: Error) => setListing({ computers: [], fault: error.message }),
      ),
    [],
  )

  useEffect(() => {
    if (!shown) return
    void refresh()
    const timer = setInterval(() => document.hidden || refresh(), REFRESH_MS)
    return () => clearInterval(timer)
  }, [shown, refresh])

  return { ...listing, refresh }
}
