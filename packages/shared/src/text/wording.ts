export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}

/** A title or label on one line. Never for a command that awaits an answer. */
export function shorten(text: string, maxLength: number): string {
  const start = text.trimStart()
  const line = start
    .slice(0, maxLength * 4)
    .replace(/\s+/g, ' ')
    .trimEnd()
  if (line.length <= maxLength && start.length <= maxLength * 4) return line
  return `${line.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`
}

/** In groups, alike on the phone and the computer, for comparing by eye. */
export function formatFingerprint(fingerprint: string): string {
  return fingerprint.replace(/.{4}(?=.)/g, '$& ')
}
