const DAY_MS = 24 * 60 * 60 * 1000

export function dueDate(issued, termDays = 30) {
  return new Date(Date.parse(issued) + termDays * DAY_MS).toISOString().slice(0, 10)
}
