import { errorCode } from './problem'

/** Never give it a command, a message or code. */
export function log(line: string): void {
  console.error(`${new Date().toISOString()} ${line}`)
}

/** Leaves the error's message out, since it may quote what an agent or the user wrote. */
export function logFault(activity: string, error: unknown): void {
  if (!(error instanceof Error)) return log(`Failed while ${activity}`)
  const frames = error.stack?.replace(error.message, '').match(/^ +at .*$/gm) ?? []
  log([`Failed while ${activity}: ${errorCode(error) ?? error.name}`, ...frames].join('\n'))
}
