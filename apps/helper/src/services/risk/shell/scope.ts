import type { Findings, Verdict } from '../findings'
import { rateChange, type Change } from '../paths/effects'
import { resolvePath, zoneOf } from '../paths/zones'
import { anyOf } from '../patterns'
import type { Place } from '../subject'
import { SOME_NAME, SOME_WORD, UNKNOWN, wordSet, type Arg, type Site, type Value } from '../value'
import type { Budget } from './limits'
import type { Traces } from './traces'

export type Input = Arg & { via: 'pipe' | 'text' | 'file' }

export type Invocation = {
  words: Arg[]
  input: Input | null
  scope: Scope
  site: Site
  /** Whether the shell itself runs it. A wrapper finds no shell functions. */
  direct: boolean
  /** Whether any further arguments may follow, as under a standing grant. */
  open: boolean
}

/** What all parts of one command's rating share. */
type Review = {
  place: Place
  findings: Findings
  budget: Budget
  traces: Traces
  open: boolean
  knows(program: string): boolean
  runProgram(invocation: Invocation): Value
  runScript(script: Arg, scope: Scope, input: Input | null): Value
}

type ShellFunction = (scope: Scope, input: Input | null) => Value
type Machine = 'local' | 'container' | 'remote'

const STEPS_PER_PATH = 6
const SECRET_VARIABLE = anyOf(
  /secret|passw(or)?d|credential|private_?key|api_?key|access_?key/i,
  /(^|_)(token|pass|pat|dsn)$|_key$|database_ur[li]/i,
)
const PLAIN_VARIABLES = wordSet('? $ ! # RANDOM USER LOGNAME UID HOSTNAME SECONDS LINENO PPID')
const IN_CONTAINER: Verdict = { tier: 'write', text: 'Changes files in a container' }

export function isSecretVariable(name: string): boolean {
  return SECRET_VARIABLE.test(name)
}

/** What is known of one shell's state at a point in its script. */
export class Scope {
  private readonly variables = new Map<string, Value>()
  private doubts = 0
  private readonly sureFunctions = new Set<string>()
  /** Every function that may be defined by now. */
  readonly functions: Map<string, ShellFunction>

  constructor(
    readonly review: Review,
    public cwd: string,
    readonly machine: Machine = 'local',
    private readonly parent: Scope | null = null,
  ) {
    this.functions = parent?.functions ?? new Map()
  }

  fork(cwd = this.cwd, machine = this.machine): Scope {
    return new Scope(this.review, cwd, machine, this)
  }

  report(verdict: Verdict | null, { source, pos, end }: Site): void {
    this.review.findings.add(verdict, () => source.locate(pos, end))
  }

  reportChange(path: string, change: Change, site: Site): void {
    const { place } = this.review
    const contained = this.machine === 'container' && zoneOf(path, place) === 'outside'
    this.report(contained ? IN_CONTAINER : rateChange(path, change, place), site)
  }

  resolve(path: string): string {
    this.review.budget.spend(path.length + this.cwd.length, STEPS_PER_PATH)
    return this.review.traces.follow(resolvePath(path, this.cwd))
  }

  get(name: string): Value {
    const assigned = this.assigned(name)
    if (assigned) return assigned
    return { text: this.inherited(name), origin: isSecretVariable(name) ? 'token' : 'typed' }
  }

  set(name: string, value: Value): void {
    const earlier = this.doubts > 0 ? this.assigned(name) : undefined
    const unsure = earlier && earlier.text !== value.text
    this.bind(name, unsure ? { ...value, text: eitherOf(earlier.text, value.text) } : value)
  }

  /** Sets a variable that certainly has this value where it is used, such as a loop's. */
  bind(name: string, value: Value): void {
    this.variables.set(name, value)
  }

  define(name: string, run: ShellFunction): void {
    this.functions.set(name, run)
    if (this.doubts === 0) this.sureFunctions.add(name)
  }

  surelyDefines(name: string): boolean {
    return this.sureFunctions.has(name) || (this.parent?.surelyDefines(name) ?? false)
  }

  bindArguments(values: Value[]): void {
    values.slice(0, 9).forEach((value, index) => this.bind(String(index + 1), value))
    const all: Value = { text: values.map(({ text }) => text).join(' '), origin: 'typed' }
    this.bind('@', all)
    this.bind('*', all)
  }

  /** Walks code that may not run, after which the state is the less safe of both outcomes. */
  perhaps<Result>(walk: () => Result): Result {
    const before = this.cwd
    this.doubts++
    const result = walk()
    this.doubts--
    if (this.cwd !== before && zoneOf(before, this.review.place) !== 'work') this.cwd = before
    return result
  }

  assigned(name: string): Value | undefined {
    return this.variables.get(name) ?? this.parent?.assigned(name)
  }

  private inherited(name: string): string {
    if (name === 'HOME') return this.review.place.home
    if (name === 'PWD') return this.cwd
    if (name === 'TMPDIR') return '/tmp/'
    return PLAIN_VARIABLES.has(name) ? SOME_WORD : UNKNOWN
  }
}

/** What is left of some texts when nothing but their harmlessness can be kept. */
export function eitherOf(...texts: string[]): string {
  const leadsAway = texts.some((text) => /(^|\s)[/~-]|\.\.|\ue000/.test(text))
  return leadsAway ? UNKNOWN : SOME_NAME
}
