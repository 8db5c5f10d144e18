import { all, changesOperands, hook, inert, listsUnder, reader, type Family } from '../rules/basic'
import type { Call, Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { SOME_NAME, isHidden, textsOf, withText, wordSet, type Arg } from '../value'
import { fillIn } from './wrappers'

const GREP_VALUED = `-e -f -m -A -B -C -d --regexp --file --include --exclude --exclude-dir
  --max-count --context --after-context --before-context`
const RG_VALUED = `${GREP_VALUED} -g -t -T -r -j -M -E --glob --iglob --type --type-not --replace
  --max-depth --sort --color --pre --pre-glob --type-add --max-columns --max-filesize`

const grep =
  (flags: string): Rule =>
  (given) => {
    const call = given.valued(flags)
    const { options, operands } = call
    const files = operands.slice(options.has('-e', '-f', '--regexp', '--file', '--files') ? 0 : 1)
    listsUnder(call, files)
    if (options.surely('--files')) return
    const globs = options.values('-g', '--glob', '--include').filter(({ text }) => text[0] !== '!')
    call.reads([...files, ...globs, ...options.values('-f', '--file')])
  }

const FIND_RUNS = wordSet('-exec -execdir -ok -okdir')
const FIND_WRITES = wordSet('-fprint -fprint0 -fprintf -fls')
const FIND_SWITCHES = wordSet('-print -print0 -o -a -or -and -not -prune -empty -depth -ls')

/** Stand-ins for what a search finds: under each root, a file of each name that it looks for. */
function foundBy(call: Call, roots: Arg[], names: string[]): Arg[] {
  const folders = roots.length > 0 ? roots : [call.word('.')]
  const files = names.length > 0 ? names.slice(0, 8) : [SOME_NAME]
  return folders.flatMap((root) => files.map((name) => withText(root, `${root.text}/${name}`)))
}

const find: Rule = (call) => {
  const args = call.args.filter(({ text }, at) => at > 1 || !/^-[HLPEXdsx]$/.test(text))
  const texts = textsOf(args)
  const start = texts.findIndex((text) => /^[-(!]/.test(text))
  const roots = start < 0 ? args : args.slice(0, start)
  const names = texts.filter(
    (_, at) =>
      /^-i?name$/.test(texts[at - 1] ?? '') &&
      !/^(!|-not)$/.test(texts[at - 2] ?? '') &&
      texts[at + 1] !== '-prune',
  )
  const found = foundBy(call, roots, names)
  if (found.length === 1 && found[0]) call.prints(found[0])
  else listsUnder(call, roots)
  if (call.open) call.runs([])

  for (let at = Math.min(roots.length, 1); at < args.length; at++) {
    const text = texts[at] ?? ''
    if (FIND_RUNS.has(text)) {
      const from = at + 1
      while (
        at < args.length &&
        texts[at] !== ';' &&
        !(texts[at] === '+' && texts[at - 1] === '{}')
      )
        at++
      for (const file of found) call.runs(fillIn(args.slice(from, at), '{}', file))
    } else if (text === '-delete') {
      call.destroys(
        `Deletes what it finds in ${call.list(roots.length > 0 ? roots : [call.word('.')])}`,
      )
    } else if (FIND_WRITES.has(text)) {
      call.changes(args.slice(at + 1, at + 2), 'replace')
    } else if (/^-(i?name|i?path|i?regex|printf)$/.test(text)) {
      at++
    } else if (isHidden(text) && (text.length === 1 || text.startsWith('-'))) {
      const before = texts[at - 1] ?? ''
      const isValue = before.startsWith('-') && !FIND_SWITCHES.has(before)
      if (isValue) continue
      if (at < roots.length) call.writes("Gives find an argument that isn't shown")
      else call.destroys("Gives find an action that isn't shown")
    }
  }
}

const fd: Rule = (call) => {
  const at = call.args.findIndex(({ text }) =>
    /^(-[HIuiaLpsgF0]*[xX]|--exec(-batch)?)(=|$)/.test(text),
  )
  const own = call.with(at < 0 ? call.args : call.args.slice(0, at))
  const roots = own
    .valued('-e -t -d -E -S --extension --type --max-depth --exclude')
    .operands.slice(1)
  listsUnder(call, roots)
  const flag = call.args[at]
  if (!flag) return call.open ? call.runs([]) : undefined
  const joined = flag.text
    .split('=')
    .slice(1)
    .map((text) => withText(flag, text))
  const words = [...joined, ...call.args.slice(at + 1)]
  const marker = /\{[./]{0,2}\}/g
  const marked = words.some(({ text }) => text.search(marker) >= 0)
  for (const file of foundBy(call, roots, [])) {
    call.runs(marked ? fillIn(words, marker, file) : [...words, file])
  }
}

export const search: Family = {
  'grep ggrep egrep fgrep zgrep zegrep bzgrep xzgrep pcregrep pcre2grep pdfgrep': grep(GREP_VALUED),
  'rg rga': all(grep(RG_VALUED), (call) => hook('--pre', '--hostname-bin')(call.valued(RG_VALUED))),
  'ag ack': all(grep('-A -B -C -G -m --ignore'), hook('--pager')),
  'find gfind bfs': find,
  'fd fdfind': fd,
  'ast-grep sg': cases(
    {
      '-U|--update-all|-i|--interactive': changesOperands('edit'),
      'new|test': changesOperands('add'),
      '-p|--pattern': reader,
      scan: inert,
    },
    '-p -r -l --pattern --rewrite --lang',
  ),
}
