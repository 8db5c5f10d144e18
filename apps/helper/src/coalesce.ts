/** Runs never overlap. Callers share the next one, which begins after each of them has called. */
export function coalesce<Result>(run: () => Promise<Result>): () => Promise<Result> {
  let last: Promise<Result> | null = null
  let next: Promise<Result> | null = null
  return () =>
    (next ??= last =
      Promise.allSettled([last]).then(() => {
        next = null
        return run()
      }))
}
