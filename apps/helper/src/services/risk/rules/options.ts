import { withText, type Arg } from '../value'

type Flag = { name: string; value: Arg | undefined }

export type Syntax = {
  /** The flags that take a value. */
  valued: ReadonlySet<string>
  /** Whether flags end at the first operand, as for a program that runs another. */
  leading?: boolean
}

const SWITCHED_OFF = /^(false|none|no|0)$/i

/** A program's arguments, told apart as flags and operands. */
export class Options {
  readonly operands: Arg[] = []
  private readonly flags: Flag[] = []

  constructor(args: Arg[], { valued, leading }: Syntax) {
    const rest = args.values()
    for (const arg of rest) {
      if (arg.text === '--') {
        this.flags.push({ name: '--', value: undefined })
        this.operands.push(...rest)
      } else if (arg.text.length > 1 && arg.text.startsWith('-')) {
        this.addFlags(arg, valued, () => rest.next().value)
      } else {
        this.operands.push(arg, ...(leading ? rest : []))
      }
    }
  }

  /** Whether a flag may be meant, also by an abbreviation. For flags that raise a tier. */
  has(...names: string[]): boolean {
    return this.flags.some(({ name }) => means(name, names))
  }

  /** Whether a flag is spelled out and left on. For flags that lower a tier. */
  surely(...names: string[]): boolean {
    const flag = this.flags.findLast(({ name }) => names.includes(name.replace(/^--no-/, '--')))

    return !!flag && names.includes(flag.name) && !SWITCHED_OFF.test(flag.value?.text ?? '')
  }

  values(...names: string[]): Arg[] {
    return this.flags.flatMap(({ name, value }) => (value && means(name, names) ? [value] : []))
  }

  private addFlags(arg: Arg, valued: ReadonlySet<string>, next: () => Arg | undefined): void {
    const { text } = arg
    const equals = text.indexOf('=')
    const name = equals < 0 ? text : text.slice(0, equals)
    const joined = equals < 0 ? undefined : withText(arg, text.slice(equals + 1))
    const takesValue = valued.has(name)
    this.flags.push({ name, value: joined ?? (takesValue ? next() : undefined) })
    if (text.startsWith('--') || takesValue || text.length === 2) return

    for (let at = 1; at < 16 && /\w/.test(text.charAt(at)); at++) {
      const letter = `-${text.charAt(at)}`
      if (valued.has(letter)) {
        const value = at + 1 < text.length ? withText(arg, text.slice(at + 1)) : next()
        this.flags.push({ name: letter, value })
        return
      }
      this.flags.push({ name: letter, value: undefined })
    }
  }
}

function means(given: string, names: string[]): boolean {
  const mayBeShortened = given.length > 3 && given.startsWith('--')
  return names.some((name) => name === given || (mayBeShortened && isCutMidWord(given, name)))
}

/** `--forc` is short for --force, but `--force` is a flag of its own and not --force-rebuild. */
function isCutMidWord(given: string, name: string): boolean {
  return name.startsWith(given) && (name[given.length] !== '-' || given.length <= 4)
}
