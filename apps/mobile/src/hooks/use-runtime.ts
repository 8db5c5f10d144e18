import { createContext, use } from 'react'
import type { Runtime } from '../services/runtime'

export const RuntimeContext = createContext<Runtime | null>(null)

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext)
  if (!runtime) throw new Error('This component must be drawn inside <AppProviders>.')
  return runtime
}

export const useDevice = () => useRuntime().device

export const useHub = () => useRuntime().hub
