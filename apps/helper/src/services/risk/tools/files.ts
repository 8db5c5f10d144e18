import { posix } from 'node:path'
import { isDatabase } from '../paths/effects'
import { zoneOf } from '../paths/zones'
import {
  all,
  changesOperands,
  destroy,
  each,
  inert,
  listsUnder,
  output,
  valued,
  wrapper,
  type Family,
} from '../rules/basic'
import type { Call, Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { SOME_NAME, UNKNOWN, withText, type Arg } from '../value'

const deletes: Rule = (call) => call.destroys(`Deletes ${call.list(call.operands)}`)
const lister: Rule = (call) => listsUnder(call, call.operands)

const reachesAnywhere: Rule = (call) => {
  if (call.open && call.operands.length === 0) call.destroys('Can change any file')
}

/** Rates where cp, mv and ln put things, and gives what they take. */
export function transfer(call: Call): Arg[] {
  const { place } = call.scope.review
  const [folder] = call.options.values('-t', '--target-directory')
  const alone = call.operands.length < 2
  const sources = folder || alone ? call.operands : call.operands.slice(0, -1)
  const target = folder ?? (alone ? undefined : call.operands.at(-1)) ?? call.word('.')
  reachesAnywhere(call)
  const restores =
    isDatabase(target.text) && !/bak|backup|copy|old|test|snapshot/i.test(target.text)
  call.changes([target], restores ? 'replace' : 'edit')
  if (zoneOf(call.pathOf(target), place) !== 'work') return sources
  // The target may be a folder, in which a source's own name decides what is replaced.
  const inside = sources.map(({ text }) =>
    withText(target, `${target.text}/${posix.basename(text)}`),
  )
  const isFolder = folder !== undefined || /(^|\/)(\.{0,2}|\.git)$/.test(target.text)
  if (isFolder) call.changes(inside.filter((path) => zoneOf(call.pathOf(path), place) !== 'work'))
  return sources
}

const copy: Rule = (call) => {
  const sources = transfer(call)
  call.reads(sources)
  if (sources.some(({ text }) => /^\/dev\/(null|zero|u?random)$/.test(text))) {
    call.destroys(`Empties ${call.list(call.operands.slice(-1))}`)
  }
}

const move: Rule = (call) => {
  const sources = transfer(call)
  call.changes(sources, 'move')
  if (call.operands.at(-1)?.text === '/dev/null') call.destroys(`Deletes ${call.list(sources)}`)
}

const link: Rule = (call) => {
  const [target] = transfer(call)
  const name = call.operands[1]
  if (!target || !name || /(^|\/)\.{0,2}$/.test(name.text)) return
  const path = call.pathOf(name)
  const from = call.options.has('-s', '--symbolic') ? call.within([call.word(`${path}/..`)]) : call
  call.scope.review.traces.link(path, from.pathOf(target))
}

const chmod: Rule = (call) => {
  const mode = call.args.find(({ text }) => !/^(-[RfvchHLP]+|--.*)$/.test(text))
  changesOperands('edit')(call.with(call.args.filter((arg) => arg !== mode)))
  reachesAnywhere(call)
  const text = mode?.text ?? ''
  if (/[+=][rwx]{0,3}s|^[2467]\d{3}$/.test(text))
    call.destroys('Lets a file run with raised privileges')
  if (call.options.has('-R', '--recursive') && /^0?(777|666|000)$|^[ao]\+r?w/.test(text)) {
    call.destroys('Replaces the permissions of a whole folder')
  }
}

const dd: Rule = (call) => {
  const named = (key: string) =>
    call.args
      .filter(({ text }) => text.startsWith(key))
      .map((arg) => withText(arg, arg.text.slice(3)))
  const targets = named('of=')
  call.reads(named('if='))
  call.changes(targets, 'replace')
  const { projectRoot } = call.scope.review.place
  if (call.open || targets.some((target) => call.pathOf(target).startsWith(`${projectRoot}/`))) {
    call.destroys(`Overwrites ${call.list(targets)}`)
  }
}

export const files: Family = {
  ...each(
    `stat gstat df du dust duf gdu wc basename pathchk mountpoint lsattr getfacl namei mdls
      mdfind cksum sum md5 md5sum sha1sum sha224sum sha256sum sha384sum sha512sum shasum b2sum
      b3sum xxhsum`,
    inert,
  ),
  'ls gls ll la dir vdir exa eza lsd': lister,
  'locate plocate': (call) => call.prints({ text: UNKNOWN }),
  file: cases({ '-C|--compile': changesOperands('add'), '': inert }),
  tree: valued('-L -I -P -o -H -T', all(lister, output('-o'))),
  'realpath grealpath readlink greadlink': (call) =>
    call.prints({ text: call.pathOf(call.operands[0] ?? call.word('.')) }),
  dirname: (call) => {
    const path = call.operands[0]?.text ?? UNKNOWN
    call.prints({ text: path === UNKNOWN ? path : posix.dirname(path) })
  },
  'rm grm rmdir unlink srm rimraf del del-cli trash trash-put rip premove': deletes,
  'shred gshred wipe': valued('-n -s', deletes),
  'trash-empty npkill': destroy('Deletes files for good'),
  'fdupes jdupes': cases({ '-d|--delete|-L': destroy('Deletes duplicate files'), '': inert }),
  'truncate gtruncate': valued('-s -r --size', (call) =>
    call.destroys(`Cuts off the content of ${call.list(call.operands)}`),
  ),
  mkdir: valued('-m --mode', changesOperands('add')),
  mkfifo: valued('-m', changesOperands('add')),
  touch: valued('-t -d -r --date', changesOperands('edit')),
  fallocate: valued('-l -o', changesOperands('replace')),
  'dos2unix unix2dos': changesOperands('edit'),
  'rename prename': changesOperands('edit', 1),
  'tee sponge': (call) => {
    call.changes(call.operands, call.options.has('-a', '--append') ? 'edit' : 'replace')
    if (call.input) call.prints(call.input)
    call.saves(call.operands)
    reachesAnywhere(call)
  },
  mktemp: (call) => {
    call.writes('Creates a temporary file')
    call.prints({ text: `/tmp/${SOME_NAME}` })
  },
  'cp gcp ditto cpy ncp': valued('-t -S --target-directory', copy),
  install: valued('-t -m -o -g --mode --target-directory', copy),
  'mv gmv': valued('-t -S --target-directory', move),
  'ln link': valued('-t -S --target-directory', link),
  chmod,
  'chown chgrp chattr chflags setfacl setcap chcon': destroy('Changes who owns or may use files'),
  xattr: cases({ '-d|-w': changesOperands('edit', 1), '-c': changesOperands('edit'), '': inert }),
  dd,
  shx: wrapper(),
}
