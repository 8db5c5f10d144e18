import { reveal } from '@farnod/shared/text'

export const EXIT_CODES = { problem: 1, usage: 2, notRunning: 3 } as const

export function say(...lines: string[]): void {
  console.log(lines.join('\n'))
}

/** Text from a phone or an agent, made safe for one line of a terminal. */
export function asText(text: string): string {
  return reveal(text).replace(/[\n\t]/g, ' ')
}

export function columns(rows: string[][]): string[] {
  const width = (column: number) => Math.max(...rows.map((row) => row[column]?.length ?? 0))
  return rows.map((row) =>
    row
      .map((cell, column) => cell.padEnd(width(column)))
      .join('  ')
      .trimEnd(),
  )
}
