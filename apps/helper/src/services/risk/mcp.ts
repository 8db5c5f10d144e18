import { expandHome } from '../../expand-home'
import { rateCommand } from './command'
import { Findings, nameOf } from './findings'
import { codeDanger } from './languages/code'
import { sqlDanger } from './languages/sql'
import { rateChange, rateRead } from './paths/effects'
import { resolvePath } from './paths/zones'
import { alarmIn, wordsOf } from './rules/verbs'
import type { Place } from './subject'
import { quoteWord, wordSet } from './value'

const MAX_FIELDS = 2000
const MAX_CHECKED_LENGTH = 64 * 1024
const MAX_COMMANDS = 4

const LOOKS = wordSet('get list read search find describe show view query fetch lookup count stat')
const IRREVERSIBLE = wordSet(`merge send pay charge refund transfer cancel stop restart apply
  grant archive disable scale force`)
const RUNS = wordSet('exec execute eval evaluate shell bash terminal command sql query script')

const COMMAND_FIELD = /^(command|cmd|shell|command_?line)$/i
const CODE_FIELD = /^(code|script|expression|function)$/i
const SQL_FIELD = /^(sql|query|queries|statements?)$/i
const VERB_FIELD = /^(action|operation|op|method|mode)$/i
const PATH_FIELD = /^(paths?|file_?(path|name)?|source|destination|dest|directory)$/i

/** An input's texts, each with the name of the field that holds it. Null if there are too many. */
function fieldsOf(input: unknown): [string, string][] | null {
  const fields: [string, string][] = []
  const pending: [string, unknown][] = [['', input]]
  for (const [key, value] of pending) {
    if (typeof value === 'string') fields.push([key, value])
    else if (Array.isArray(value) && COMMAND_FIELD.test(key)) {
      fields.push([key, value.map((word) => quoteWord(String(word))).join(' ')])
    } else if (typeof value === 'object' && value !== null) {
      for (const [name, inner] of Object.entries(value)) {
        if (pending.push([Array.isArray(value) ? key : name, inner]) > MAX_FIELDS) return null
      }
    }
  }
  return fields
}

/** The card shows the tool's arguments and not this text, so its spans would mark nothing. */
function rateInnerCommand(command: string, place: Place, findings: Findings): void {
  const inner = new Findings()
  rateCommand(command, place, inner)
  for (const reason of inner.rating().reasons) findings.add(reason)
}

function threatOf(tool: string): string | null {
  const words = wordsOf(tool)
  const verb = words.find((word) => LOOKS.has(word) || IRREVERSIBLE.has(word) || word === 'create')
  return alarmIn(tool) ?? (verb && IRREVERSIBLE.has(verb) ? 'be hard to undo' : null)
}

/** Whether some call of this tool would be destructive, going by its name. */
export function toolCanDestroy(tool: string): boolean {
  return threatOf(tool) !== null || wordsOf(tool).some((word) => RUNS.has(word) || word === 'run')
}

/** A tool's name is its server's own claim, so it can raise a tier but never makes a read. */
export function rateTool(
  { server, tool, input }: { server: string; tool: string; input: unknown },
  place: Place,
  findings: Findings,
): void {
  const destroys = (text: string | null) => text && findings.add({ tier: 'destructive', text })
  findings.add({ tier: 'write', text: `Calls ${nameOf(tool)} on ${nameOf(server)}` })
  const threat = threatOf(tool)
  if (threat) destroys(`“${nameOf(tool)}” may ${threat}`)

  const words = wordsOf(tool)
  const looks = words.some((word) => LOOKS.has(word))
  const searches = words.some((word) => /^(search|docs?|find|lookup)$/.test(word))
  const fields = fieldsOf(input)?.filter(([key]) =>
    [COMMAND_FIELD, CODE_FIELD, SQL_FIELD, VERB_FIELD, PATH_FIELD].some((kind) => kind.test(key)),
  )
  const length = fields?.reduce((sum, [, text]) => sum + text.length, 0) ?? 0
  const commands = fields?.filter(([key]) => COMMAND_FIELD.test(key)).length ?? 0
  if (!fields || length > MAX_CHECKED_LENGTH || commands > MAX_COMMANDS) {
    destroys('Has more arguments than can be checked')
    return
  }
  for (const [key, text] of fields) {
    if (COMMAND_FIELD.test(key)) rateInnerCommand(text, place, findings)
    else if (CODE_FIELD.test(key)) destroys(codeDanger(text))
    else if (SQL_FIELD.test(key)) destroys(searches ? null : sqlDanger(text))
    else if (VERB_FIELD.test(key))
      destroys(alarmIn(text) && `“${nameOf(text)}” may ${alarmIn(text)}`)
    else {
      const path = resolvePath(expandHome(text, place.home), place.cwd)
      findings.add(looks ? rateRead(path, place) : rateChange(path, 'edit', place))
    }
  }
}
