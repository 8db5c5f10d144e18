import { nameOf } from '../findings'
import type { Change } from '../paths/effects'
import { zoneOf } from '../paths/zones'
import { SOME_NAME, UNKNOWN, isSecret, joinArgs, type Value } from '../value'
import type { Call, Rule } from './call'

/** Tools by name. A key lists, apart by spaces, all names that share a rule. */
export type Family = Record<string, Rule>

/** Changes nothing, and shows no file's content. */
export const inert: Rule = () => {}

/** Changes nothing, and shows the content of its operands. */
export const reader: Rule = (call) => call.reads(call.operands)

export const write =
  (text?: string): Rule =>
  (call) =>
    call.writes(text)

export const destroy =
  (text: string): Rule =>
  (call) =>
    call.destroys(text)

export const all =
  (...rules: Rule[]): Rule =>
  (call) =>
    rules.forEach((rule) => rule(call))

/** Gives one rule to a list of names too long for a key. */
export const each = (names: string, rule: Rule): Family => ({ [names]: rule })

export const query: Rule = (call) => {
  call.writes(`Queries the network with ${nameOf(call.name)}`)
  call.carries('download')
}

export const dryRun: Rule = (call) => call.writes(`Makes a dry run of ${nameOf(call.name)}`)

export const showsSecret: Rule = (call) => {
  call.writes('Shows values that may be secret')
  call.carries('token')
}

export const systemInstall = destroy('Changes the software installed on the computer')
export const installs = write("Changes the project's packages")
export const publishes = destroy('Publishes or withdraws a package')
export const deploys = destroy('Deploys or changes a live service')
export const configures = destroy('Changes settings outside the project')
export const kills = destroy('Stops running processes')
export const cleans = destroy('Deletes build output or caches')
export const uploads = destroy('Sends files off the computer')
export const dropsData = destroy('Drops or overwrites data')

export const valued =
  (flags: string, rule: Rule): Rule =>
  (call) =>
    rule(call.valued(flags))

export const changesOperands =
  (change: Change, skip = 0): Rule =>
  (call) => {
    const files = call.operands.slice(skip)
    if (files.length === 0) call.writes()
    call.changes(files, change)
  }

/** These flags name a file to write. */
export const output =
  (...flags: string[]): Rule =>
  (call) => {
    if (!call.options.has(...flags)) return
    const known = call.options.values(...flags)
    const files = known.length > 0 ? known : call.valued(flags.join(' ')).options.values(...flags)
    if (files.length === 0) call.writes()
    call.changes(files, 'replace')
    if (call.output.origin === 'download') call.saves(files)
  }

/** These flags name a command to run. */
export const hook =
  (...flags: string[]): Rule =>
  (call) => {
    if (
      call.operands.some(({ text }) => text === UNKNOWN) ||
      call.args.some(({ text }) => /^--?[\w-]{0,20}[\ue000\ue001]/.test(text))
    ) {
      call.writes(`Gives ${nameOf(call.name)} an argument that isn't shown`)
    }
    if (!call.options.has(...flags)) return
    call.writes(`Has ${nameOf(call.name)} run another program`)
    for (const script of call.valued(flags.join(' ')).options.values(...flags)) {
      call.runsScript({ ...script, text: script.text.replace(/^(ba|z)?sh$/, '$& /dev/stdin') })
    }
  }

/** Runs the command that follows its own flags and `skip` operands. */
export const wrapper =
  (flags = '', skip = 0): Rule =>
  (call) => {
    const words = call.valued(flags, true).operands.slice(skip)
    call.runs(words[0]?.text === '--' ? words.slice(1) : words)
  }

/** Hands its operands to a shell as one line. */
export const lineWrapper =
  (flags = ''): Rule =>
  (call) =>
    call.runsScript(joinArgs(call.valued(flags, true).operands))

/** Says that the output names files under these folders, for whatever acts on it next. */
export function listsUnder(call: Call, folders: Value[]): void {
  const { place } = call.scope.review
  const away = folders.find((folder) => zoneOf(call.pathOf(folder), place) !== 'work')
  if (away) call.prints({ text: `${away.text}/${SOME_NAME}` })
}

export const leaksSecrets: Rule = (call) => {
  if (call.args.some((arg) => isSecret(arg) || arg.origin === 'files')) {
    call.destroys('Sends local data or secrets off the computer')
  }
}
