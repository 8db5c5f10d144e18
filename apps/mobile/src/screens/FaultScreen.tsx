import type { FallbackProps } from 'react-error-boundary'
import { ErrorState, Screen } from '../components/ui'

export function FaultScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen scroll>
      <ErrorState
        title="Farnod ran into a fault"
        message="Your agents carry on, and the computer's keyboard still answers them."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  )
}
