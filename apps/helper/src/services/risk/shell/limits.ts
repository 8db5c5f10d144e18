import { rescanCost } from './rescan'

const MAX_LENGTH = 64 * 1024
const MAX_DEPTH = 16
const MAX_STEPS = 12_000
const MAX_CHARACTERS = 10 * MAX_LENGTH
const MAX_SEPARATORS = 16_000
const MAX_RESCAN = 600_000

/** Ends a rating early. Its message is the reason. */
export class Unreadable extends Error {}

const TOO_DEEP = 'Is nested too deeply to check'
const TOO_COMPLEX = 'Is too complex to check'

/** The work that one command may cost, however it nests, loops or expands. */
export class Budget {
  private steps = MAX_STEPS
  private characters = MAX_CHARACTERS
  private rescan = MAX_RESCAN
  private separators = MAX_SEPARATORS
  private depth = 0

  spend(characters = 0, steps = 1): void {
    this.characters -= characters
    this.steps -= steps
    if (this.steps < 0 || this.characters < 0) throw new Unreadable(TOO_COMPLEX)
  }

  nested<Result>(work: () => Result): Result {
    if (++this.depth > MAX_DEPTH) throw new Unreadable(TOO_DEEP)
    const result = work()
    this.depth--
    return result
  }

  /** Refuses, in one pass, a script that would hold up the parser. */
  admit(script: string): void {
    if (script.length > MAX_LENGTH) throw new Unreadable('Is too long to check')
    this.spend(script.length)
    this.separators -= script.length - script.replace(/[;|&\n`(]/g, '').length
    this.rescan -= rescanCost(script, this.rescan)
    if (this.rescan < 0 || this.separators < 0) throw new Unreadable(TOO_COMPLEX)
  }
}
