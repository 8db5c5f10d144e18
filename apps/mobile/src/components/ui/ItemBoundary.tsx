import type { ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { Banner } from './Banner'

type Props = {
  /** What is drawn. Lists reuse their rows, so another item gets a fresh try. */
  item: unknown
  message?: string
  children: ReactNode
}

/** Keeps a fault in one item's drawing from taking the screen down. */
export function ItemBoundary({
  item,
  message = "This can't be shown here. Look at it on the computer.",
  children,
}: Props) {
  return (
    <ErrorBoundary resetKeys={[item]} fallback={<Banner tone="error" text={message} />}>
      {children}
    </ErrorBoundary>
  )
}
