import { changesOperands, hook, inert, reader, type Family } from '../rules/basic'
import type { Call, Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { ordinary } from '../rules/unknown'
import { nestedSource } from '../shell/source'
import { withText, type Arg } from '../value'

function unpacks(call: Call, folders: Arg[]): void {
  call.writes('Unpacks an archive')
  call.changes(folders.length > 0 ? folders : [call.word('.')])
}

const tar: Rule = (given) => {
  const args = given.args.map((arg, at) =>
    at === 0 && /^[a-z]+$/i.test(arg.text) ? withText(arg, `-${arg.text}`) : arg,
  )
  const call = given.with(args).valued('-f -C -T -X -I --file --directory --exclude')
  const { options, operands } = call
  hook('-I', '--use-compress-program', '--to-command', '--rsh-command', '--info-script')(call)
  if (options.has('--checkpoint-action')) call.destroys('Has tar run another program')
  if (options.has('--remove-files', '--delete', '--recursive-unlink'))
    call.destroys(`Deletes ${call.list(operands)}`)
  if (options.has('-c', '-r', '-u', '-A', '--create', '--append', '--update', '--concatenate')) {
    call.reads(operands)
    call.writes('Packs an archive')
    call.changes(options.values('-f', '--file'), 'replace')
  } else if (options.has('-x', '--extract', '--get') && !options.surely('-O', '--to-stdout')) {
    unpacks(call, options.values('-C', '--directory'))
  }
}

const zip: Rule = (call) => {
  const sources = call.valued('-x -i').operands.slice(1)
  call.writes('Packs an archive')
  call.changes(call.operands.slice(0, 1))
  call.reads(sources)
  if (call.options.has('-m', '--move', '-d', '--delete'))
    call.destroys(`Deletes ${call.list(sources)}`)
}

/** Rates the files that a patch names, in Codex's format or as a unified diff. */
export const appliesPatch: Rule = (call) => {
  call.writes('Applies a patch')
  call.changes([call.word('.')])
  for (const patch of [...call.args, ...(call.input ? [call.input] : [])]) {
    const source = nestedSource(patch)
    const headers =
      /^[ \t]{0,8}\*\*\* (Add File|Update File|Delete File|Move to): (.*)|^--- (?:a\/)?(.*)\n\+\+\+ (?:b\/)?(\S*)/gm
    for (const { 0: header, 1: verb, 2: named, 3: before, 4: after, index } of patch.text.matchAll(
      headers,
    )) {
      const site = { source, pos: index, end: index + header.length }
      const deleted = verb === 'Delete File' || after === '/dev/null'
      const file = call.word((named ?? (deleted ? before : after) ?? '').trim())
      if (deleted)
        call.scope.report({ tier: 'destructive', text: `Deletes ${call.list([file])}` }, site)
      else call.scope.reportChange(call.pathOf(file), 'edit', site)
    }
  }
}

export const archives: Family = {
  'tar gtar bsdtar': tar,
  zip,
  unzip: cases(
    { '-l|-t|-p|-v|-Z|-z': inert, '': (call) => unpacks(call, call.options.values('-d')) },
    '-d -x -P',
  ),
  'gzip gunzip pigz bzip2 bunzip2 xz unxz zstd unzstd lz4 brotli': cases({
    '-c|--stdout|-l|--list|-t|--test !-o|--rm': reader,
    '$ !-o': inert,
    '': changesOperands('edit'),
  }),
  '7z 7za 7zz unrar': cases({
    'l|t': inert,
    d: (call) => call.destroys('Deletes from an archive'),
    '-sdel': (call) => call.destroys('Deletes the files that it packs'),
    '': ordinary,
  }),
  'jar ar': cases({ 't|tf|tv|tvf': inert, '-t|--list': inert, '': ordinary }),
  'apply_patch applypatch': appliesPatch,
  patch: cases(
    {
      '--dry-run|--check': inert,
      '': (call) => {
        appliesPatch(call.within(call.options.values('-d')))
        call.changes([...call.operands.slice(0, 1), ...call.options.values('-o')])
      },
    },
    '-p -i -d -o',
  ),
}
