import { resolve } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { countOf, reveal } from '@farnod/shared/text'
import { Command } from 'commander'
import * as z from 'zod/mini'
import { expandHome } from '../expand-home'
import { linesOf } from '../lines'
import { errorCode, Problem } from '../problem'
import { rateActions } from '../services/risk/rate'
import type { Place, Rating } from '../services/risk/subject'
import { quoteWord } from '../services/risk/value'
import { placeFor } from '../services/sessions/place'
import { readSettings } from '../settings'

type Rate = (command: string, cwd?: string | null) => Rating

const MAX_PLACES = 1000
const PLAIN_WORD = /^([\w@%+=:,./~*{}-]+|[\d|&;<>]+)$/

const lineSchema = z.object(
  {
    command: z.string('needs a "command" that is a string'),
    cwd: z.nullish(z.string('has a "cwd" that is not a string')),
  },
  'is not an object such as {"command": "ls"}',
)

function createRater(usualCwd: string): Rate {
  const settings = readSettings()
  const absolute = (path: string) => expandHome(path.trim(), settings.userHome)
  const places = new Map<string, Place>()
  return (command, given) => {
    const cwd = resolve(absolute(usualCwd), absolute(given ?? ''))
    const place = places.get(cwd) ?? placeFor(cwd, settings)
    if (places.size < MAX_PLACES) places.set(cwd, place)
    return rateActions([{ kind: 'command', command }], place)
  }
}

/** The user's shell took the quotes off each word, so those that need them get them back. */
function joinWords(words: string[]): string {
  return words
    .map((word, at) => (at === 0 || PLAIN_WORD.test(word) ? word : quoteWord(word)))
    .join(' ')
}

function describe(command: string, { tier, reasons }: Rating): string {
  const lines = reasons.flatMap(({ text, tier: own, spans }) => [
    `- ${reveal(text)}${own === tier ? '' : ` (${own})`}`,
    ...spans.map(({ start, end }) => reveal(command.slice(start, end)).replace(/^/gm, '    ')),
  ])
  return [tier, ...lines].join('\n')
}

function parseLine(line: string): z.infer<typeof lineSchema> | string {
  try {
    const { data, error } = lineSchema.safeParse(JSON.parse(line))
    return data ?? error.issues.map(({ message }) => message).join(' and ')
  } catch {
    return 'is not JSON. Give one object on each line'
  }
}

/** JSON leaves some controls raw, such as direction overrides, and a terminal would obey them. */
function toJsonLine(value: unknown): string {
  const escape = (character: string) =>
    `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  return `${JSON.stringify(value).replace(/[^ -~\u201c\u201d\u2026]/g, escape)}\n`
}

async function explainLines(rate: Rate): Promise<void> {
  let firstError: string | undefined
  let errorCount = 0

  async function* rows() {
    let number = 0
    for await (const line of linesOf(process.stdin)) {
      number++
      if (line.trim() === '') continue
      const parsed = parseLine(line.trim())
      if (typeof parsed !== 'string') {
        yield toJsonLine(rate(parsed.command, parsed.cwd))
        continue
      }
      const error = `Line ${number} ${parsed}.`
      firstError ??= error
      errorCount++
      const reasons = [{ text: "Can't be checked", tier: 'destructive', spans: [] }]
      yield toJsonLine({ tier: 'destructive', reasons, error })
    }
  }

  await pipeline(rows, process.stdout, { end: false }).catch((error: unknown) => {
    if (errorCode(error) !== 'EPIPE') throw error
  })
  if (firstError)
    throw new Problem(`${countOf(errorCount, 'line')} could not be read. ${firstError}`)
}

export function explainCommand(): Command {
  return new Command('explain')
    .description("show a command's risk tier and the reasons, without running it")
    .argument('[command...]', 'the command, in quotes if it has pipes, chains or redirects')
    .option('--cwd <folder>', 'the folder that it would run in', '.')
    .option('--jsonl', 'map {command, cwd} lines on stdin to {tier, reasons} lines')
    .passThroughOptions()
    .action(async (words: string[], options: { cwd: string; jsonl?: true }, self: Command) => {
      const command = joinWords(words)
      if (Boolean(options.jsonl) === (command.trim() !== '')) {
        self.error('Give either a command, as in `farnod explain "git push -f"`, or --jsonl.')
      }
      const rate = createRater(options.cwd)
      if (options.jsonl) await explainLines(rate)
      else console.log(describe(command, rate(command)))
    })
}
