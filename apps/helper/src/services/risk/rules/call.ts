import { listOf, nameOf } from '../findings'
import { rateRead, showPath, type Change } from '../paths/effects'
import { eitherOf, type Input, type Invocation, type Scope } from '../shell/scope'
import { UNKNOWN, morePrivate, wordSet, type Arg, type Origin, type Value } from '../value'
import { Options, type Syntax } from './options'

/** What is known of a tool: it looks at a call, and reports what that would do. */
export type Rule = (call: Call) => void

const NO_SYNTAX: Syntax = { valued: new Set() }
const flagSets = new Map<string, Set<string>>()

function flagSet(flags: string): Set<string> {
  const set = flagSets.get(flags) ?? wordSet(flags)
  flagSets.set(flags, set)
  return set
}

function usualOutput(args: Arg[], input: Input | null): Value {
  const origin = args.reduce((all, arg) => morePrivate(all, arg.origin), input?.origin ?? 'typed')
  // A filter could turn typed text with a dash in it into any flag.
  const mayBeFlag = input?.origin === 'typed' && input.text.includes('-')
  return { text: mayBeFlag ? UNKNOWN : eitherOf(input?.text ?? ''), origin }
}

/** One use of a program, or of a subcommand of it. */
export class Call {
  private parsed: Options | undefined

  constructor(
    readonly name: string,
    readonly args: Arg[],
    private readonly invocation: Invocation,
    private readonly syntax: Syntax = NO_SYNTAX,
    readonly output: Value = usualOutput(args, invocation.input),
  ) {
    // Each reading of the arguments is paid for, so that no rule can take quadratic time.
    const length = args.reduce((sum, { text }) => sum + Math.min(text.length, 16), 0)
    invocation.scope.review.budget.spend(0, args.length / 4 + length / 12)
  }

  get scope(): Scope {
    return this.invocation.scope
  }

  get input(): Input | null {
    return this.invocation.input
  }

  /** Whether any further arguments may follow, as under a standing grant. */
  get open(): boolean {
    return this.invocation.open
  }

  get options(): Options {
    return (this.parsed ??= new Options(this.args, this.syntax))
  }

  get operands(): Arg[] {
    return this.options.operands
  }

  /** The same call, read with these flags as taking a value. */
  valued(flags: string, leading = false): Call {
    const syntax = { valued: flagSet(flags), leading }
    if (syntax.valued === this.syntax.valued && leading === this.syntax.leading) return this
    return new Call(this.name, this.args, this.invocation, syntax, this.output)
  }

  with(args: Arg[], name = this.name, scope = this.scope): Call {
    const { valued } = this.syntax
    return new Call(name, args, { ...this.invocation, scope }, { valued }, this.output)
  }

  /** The same call after changing to each of these folders, as with `git -C`. */
  within(folders: Value[]): Call {
    if (folders.length === 0) return this
    const scope = this.scope.fork()
    for (const { text } of folders) scope.cwd = scope.resolve(text)
    return new Call(this.name, this.args, { ...this.invocation, scope }, this.syntax, this.output)
  }

  /** An argument that the command implies and doesn't spell out. */
  word(text: string): Arg {
    return { text, origin: 'typed', site: this.invocation.site }
  }

  writes(text = `Runs ${nameOf(this.name)}`): void {
    this.scope.report({ tier: 'write', text }, this.invocation.site)
  }

  destroys(text: string): void {
    this.scope.report({ tier: 'destructive', text }, this.invocation.site)
  }

  reads(files: Value[]): void {
    for (const file of files) {
      const secret = rateRead(this.pathOf(file), this.scope.review.place)
      this.scope.report(secret, this.invocation.site)
      this.carries(secret ? 'secret' : 'files')
    }
  }

  changes(files: Value[], change: Change = 'edit'): void {
    for (const file of files) {
      if (file.text !== '-')
        this.scope.reportChange(this.pathOf(file), change, this.invocation.site)
    }
  }

  /** Notes that these files now hold the call's output. */
  saves(files: Value[]): void {
    const content = { ...this.output, site: this.input?.site ?? this.invocation.site }
    for (const file of files) this.scope.review.traces.contents.set(this.pathOf(file), content)
  }

  pathOf({ text }: Value): string {
    // Many programs expand the tilde in --flag=~/path themselves.
    return this.scope.resolve(text.replace(/^~(?=\/)/, () => this.scope.review.place.home))
  }

  /** Names some files for a reason. Those beyond the project come first, since few are named. */
  list(files: Value[]): string {
    const { place } = this.scope.review
    const paths = files.map((file) => this.pathOf(file))
    const beyond = paths.filter((path) => !path.startsWith(`${place.projectRoot}/`))
    return listOf([...beyond, ...paths].map((path) => showPath(path, place)))
  }

  prints({ text, origin = 'typed' }: { text: string; origin?: Origin }): void {
    this.output.text = text
    this.carries(origin)
  }

  carries(origin: Origin): void {
    this.output.origin = morePrivate(this.output.origin, origin)
  }

  runs(words: Arg[], scope = this.scope, input = this.input): void {
    const { review } = scope
    const invocation = { ...this.invocation, words, scope, input, direct: false }
    this.prints(review.budget.nested(() => review.runProgram(invocation)))
  }

  runsScript(script: Arg | undefined, scope = this.scope.fork()): void {
    if (script) this.prints(scope.review.runScript(script, scope, this.input))
    else this.runs([])
  }
}
