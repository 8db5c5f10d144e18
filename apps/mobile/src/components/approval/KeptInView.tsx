import { useContext, useEffect, useRef } from 'react'
import { View, type ViewProps } from 'react-native'
import { KeepContext } from './keep-in-view'

type Props = ViewProps & {
  active?: boolean
  /** Comes back into view whenever the room changes, as it does while the keyboard rises. */
  lasting?: boolean
}

/** A part of a card that the user must see now, even if it lies past the screen's edge. */
export function KeptInView({ active = true, lasting = false, ...rest }: Props) {
  const ref = useRef<View>(null)
  const keep = useContext(KeepContext)
  useEffect(() => {
    if (!active || !keep) return
    const letGo = keep(ref.current)
    return lasting ? letGo : letGo()
  }, [active, keep, lasting])
  return <View ref={ref} collapsable={false} {...rest} />
}
