import { useEffect, useState, type ReactNode } from 'react'
import { useErrorBoundary } from 'react-error-boundary'
import { RuntimeContext } from './hooks/use-runtime'
import type { DeviceServices } from './services/device'
import type { Runtime } from './services/runtime'
import { startRuntime } from './start-runtime'

type Props = { device: DeviceServices; children: ReactNode }

/** Draws its children once the stored facts are loaded, so that no empty Home flashes past. */
export function RuntimeProvider({ device, children }: Props) {
  const [runtime, setRuntime] = useState<Runtime | null>(null)
  const { showBoundary } = useErrorBoundary()

  useEffect(() => {
    let wanted = true
    let running: ReturnType<typeof startRuntime> | undefined
    device
      .openStore()
      .then((values) => {
        if (!wanted) return
        running = startRuntime(device, values)
        setRuntime(running.runtime)
      })
      .catch(showBoundary)
    return () => {
      wanted = false
      running?.stop()
    }
  }, [device, showBoundary])

  return runtime && <RuntimeContext value={runtime}>{children}</RuntimeContext>
}
