import {
  all,
  destroy,
  hook,
  lineWrapper,
  output,
  showsSecret,
  wrapper,
  write,
  type Family,
} from '../rules/basic'
import type { Call, Rule } from '../rules/call'
import { assign } from '../shell/environment'
import { eitherOf } from '../shell/scope'
import { SOME_NAME, joinArgs, withText, type Arg } from '../value'
import { shell } from './shells'

const MAX_ITEMS = 32

const env: Rule = (given) => {
  const parsed = given.valued('-u --unset -C --chdir -S --split-string -P', true)
  const call = parsed.within(parsed.options.values('-C', '--chdir'))
  const scope = call.scope.fork()
  const operands = call.operands.filter(({ text }, at) => at > 0 || text !== '-')
  const start = operands.findIndex(({ text }) => !/^[^=/]+=/.test(text))
  for (const arg of start < 0 ? operands : operands.slice(0, start)) {
    const equals = arg.text.indexOf('=')
    assign(arg.text.slice(0, equals), withText(arg, arg.text.slice(equals + 1)), scope)
  }
  const words = start < 0 ? [] : operands.slice(start)
  const lines = call.options.values('-S', '--split-string')
  if (lines.length > 0) call.runsScript(joinArgs([...lines, ...words]), scope)
  else if (words.length > 0 || call.open) call.runs(words, scope)
  else showsSecret(call)
}

/** The arguments that xargs and its like take from their input. */
function itemsOf(call: Call): Arg[] {
  const text = call.input?.text.trim() || SOME_NAME
  const items = text.split(/\s+/, MAX_ITEMS + 1)
  // File names that came out of a search are not themselves the files' content.
  const origin = call.input?.origin === 'files' ? 'typed' : (call.input?.origin ?? 'typed')
  const texts = items.length > MAX_ITEMS ? [eitherOf(text)] : items
  return texts.map((item) => ({ ...call.word(item), origin }))
}

export function fillIn(words: Arg[], marker: string | RegExp, item: Arg): Arg[] {
  return words.map((word) => {
    const text = word.text.replaceAll(marker, () => item.text.slice(0, 256))
    return text === word.text ? word : { ...word, text, origin: item.origin }
  })
}

const xargs: Rule = (given) => {
  const call = given.valued(
    '-I -J -n -P -L -s -d -E -a -R -S --max-args --max-procs --delimiter --arg-file --max-chars',
    true,
  )
  const { options, operands } = call
  call.reads(options.values('-a', '--arg-file'))
  if (operands.length === 0) return call.runs([])
  const marker = options.values('-I', '-J', '--replace')[0]?.text
  const items = itemsOf(call)
  if (marker || options.has('-i', '--replace')) {
    for (const item of items) call.runs(fillIn(operands, marker || '{}', item), call.scope, null)
  } else {
    call.runs([...operands, ...items], call.scope, null)
  }
}

const parallel: Rule = (given) => {
  const call = given.valued('-j --jobs -n -N -P -a -S --colsep --timeout --delay --halt', true)
  const split = call.operands.findIndex(({ text }) => text.startsWith(':::'))
  const words = split < 0 ? call.operands : call.operands.slice(0, split)
  const items = split < 0 ? itemsOf(call) : call.operands.slice(split + 1)
  const marker = /\{[./#\d]{0,3}\}/g
  const marked = words.some(({ text }) => text.search(marker) >= 0)
  for (const item of items) {
    call.runsScript(joinArgs(marked ? fillIn(words, marker, item) : [...words, item]))
  }
}

/** Runs the command after `--`, or else its operands. */
export const afterDashes =
  (flags = ''): Rule =>
  (call) => {
    const dashes = call.args.findIndex(({ text }) => text === '--')
    call.writes()
    if (dashes < 0) lineWrapper(flags)(call)
    else call.runs(call.args.slice(dashes + 1))
  }

/** Applies a rule to the wrapper's own flags, and not to those of the command that it runs. */
const own =
  (flags: string, rule: Rule, skip = 0): Rule =>
  (call) => {
    rule(call.valued(flags, true))
    wrapper(flags, skip)(call)
  }

const eachOperand =
  (flags: string): Rule =>
  (call) => {
    const { operands } = call.valued(flags)
    call.writes()
    if (call.open) call.runs([])
    for (const script of operands) call.runsScript(withText(script, script.text.replace(/\*$/, '')))
  }

/** Takes a command either after -c or after one operand of its own, a file. */
const afterFile =
  (flags: string): Rule =>
  (call) => {
    const at = call.args.findIndex(({ text }) => /^(-[a-z]*c|--command)$/.test(text))
    const { operands } = call.valued(`${flags} -c --command`, true)
    call.changes(operands.slice(0, 1))
    if (at >= 0 && at <= call.args.length - operands.length + 1) call.runsScript(call.args[at + 1])
    else call.runs(operands.slice(1))
  }

const raises = destroy('Runs with raised privileges')

export const wrappers: Family = {
  'sh bash zsh dash ksh ash mksh fish csh tcsh nu xonsh': shell,
  'env genv cross-env': env,
  'xargs gxargs': xargs,
  parallel,
  'sudo doas pkexec run0': all(raises, wrapper('-u -g -p -C -D -h -U --user --group')),
  'su sudoedit runuser gosu chroot nsenter setpriv visudo': raises,
  'timeout gtimeout': wrapper('-s -k --signal --kill-after', 1),
  'time gtime': own('-o -f --output --format', output('-o', '--output')),
  'nice stdbuf': wrapper('-n -i -o -e --adjustment'),
  ionice: own('-c -n -p --class', (call) => call.options.has('-p') && call.writes()),
  'taskset chrt': own('', (call) => call.options.has('-p') && call.writes(), 1),
  'busybox toybox unbuffer chronic caffeinate arch rlwrap': wrapper('-t -w -arch'),
  'nohup setsid': own('', write('Leaves a command running')),
  'strace ltrace dtruss': own('-e -o -p -s -P -u', all(write(), output('-o'))),
  'valgrind xvfb-run proxychains proxychains4 torsocks fakeroot firejail unshare ccache sccache':
    own('-s -n -f --server-args', write()),
  'sandbox-exec systemd-run dbus-run-session c8 nyc': own(
    '-f -p -r -u -x --reporter --include --exclude',
    write(),
  ),
  'dotenv env-cmd': afterDashes('-e -f -v -c'),
  'watchexec entr': afterDashes('-e -w -i -f --exts --watch'),
  'retry bear': afterDashes('-t -d'),
  watch: lineWrapper('-n --interval'),
  flock: afterFile('-w -E --timeout'),
  script: afterFile('-t'),
  concurrently: eachOperand('-n -c -p -s --names --prefix --prefix-colors --success'),
  hyperfine: all(
    hook('-p', '--prepare', '-c', '--cleanup', '-s', '--setup'),
    eachOperand(
      '-w -r -m -M -p -c -s -n --warmup --runs --prepare --cleanup --setup --export-json --export-markdown',
    ),
  ),
  'nix-shell': all(write(), hook('--run', '--command')),
  nodemon: all(write(), hook('-x', '--exec')),
}
