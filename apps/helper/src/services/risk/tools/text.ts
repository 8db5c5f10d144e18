import { readAwk } from '../languages/awk'
import { readSed } from '../languages/sed'
import {
  all,
  changesOperands,
  each,
  hook,
  inert,
  output,
  query,
  reader,
  showsSecret,
  valued,
  write,
  type Family,
} from '../rules/basic'
import type { Call, Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { UNKNOWN, isHidden, textsOf, type Arg } from '../value'

/** A filter's programs, given by flag or else as its first operand, and the files that follow. */
function programsOf(call: Call, inline: string[], fromFile: string[]): [Arg[], Arg[]] {
  const given = call.options.values(...inline)
  if (call.options.has(...fromFile)) call.writes(`Runs a ${call.name} script from a file`)
  else if (given.length === 0) {
    if (call.open && call.operands.length === 0) call.runs([])
    return [call.operands.slice(0, 1), call.operands.slice(1)]
  }
  return [given, call.operands]
}

const sed: Rule = (given) => {
  // On macOS, -i takes the backup's suffix as an argument of its own.
  const args = given.args.filter(
    ({ text }, at) =>
      !(/^-[a-zE]*i$/.test(given.args[at - 1]?.text ?? '') && /^(\.\w+)?$/.test(text)),
  )
  const call = given.with(args).valued('-e -f --expression --file --line-length')
  const [scripts, files] = programsOf(call, ['-e', '--expression'], ['-f', '--file'])
  const script = textsOf(scripts).join('\n')
  const { runs, unreadable, writes, reads } = readSed(script)
  if (runs) call.destroys('Has sed run text as a command')
  if (unreadable || (script.length === 1 && isHidden(script)))
    call.writes("Runs a sed script that can't be checked")
  call.changes(
    writes.map((path) => call.word(path)),
    'replace',
  )
  call.reads([...files, ...reads.map((path) => call.word(path))])
  if (call.options.has('-i', '-I', '--in-place')) changesOperands('edit')(call.with(files))
}

const awk: Rule = (given) => {
  const call = given.valued(
    '-F -v -f -e -i -l -E --file --source --assign --field-separator --include',
  )
  const [programs, files] = programsOf(call, ['-e', '--source'], ['-f', '--file', '-E'])
  const { runs, writes, reads, usesEnvironment } = readAwk(textsOf(programs).join('\n'))
  if (programs.some(({ text }) => text.length === 1 && isHidden(text))) {
    call.destroys("Runs code that isn't shown")
  }
  for (const line of runs) {
    if (line === null) call.destroys('Has awk run a computed command')
    else call.runsScript(call.word(line))
  }
  if (writes.includes(null) || call.options.has('-l', '-o', '-p', '-d'))
    call.writes('Has awk write files')
  call.changes(
    writes.flatMap((path) => (path ? [call.word(path)] : [])),
    'replace',
  )
  call.reads([...files, ...reads.map((path) => call.word(path))])
  if (usesEnvironment) showsSecret(call)
  if (call.options.has('-i', '--include')) changesOperands('edit')(call.with(files))
}

const jq: Rule = (given) => {
  // --arg takes two values, and the second is no file.
  const args = given.args.filter((_, at) => !/^--arg(json)?$/.test(given.args[at - 2]?.text ?? ''))
  const call = given.with(args).valued('--arg --argjson --indent --slurpfile --rawfile -L')
  const filter = call.operands.find(({ text }) => !/^(e|eval|ea|eval-all)$/.test(text))
  if (/(^|[^.\w"])env\b|\$ENV\b/.test(filter?.text ?? '')) showsSecret(call)
  const named =
    call.options.has('--slurpfile', '--rawfile') || /\.(ya?ml|json)$/.test(filter?.text ?? '')
  call.reads(call.operands.filter((arg) => named || arg !== filter))
}

const cat: Rule = (call) => {
  call.reads(call.operands)
  if (call.input && textsOf(call.operands).every((text) => text === '-')) call.prints(call.input)
  if (textsOf(call.operands).join() === '/dev/null') call.prints({ text: '' })
}

/** Reads its first operand, and writes its second. */
const filter = (flags: string): Rule =>
  valued(flags, (call) => {
    call.reads(call.operands.slice(0, 1))
    call.changes(call.operands.slice(1, 2), 'replace')
  })

const decodes: Rule = (call) => {
  if (call.options.has('-d', '-D', '--decode', '-r')) call.prints({ text: UNKNOWN })
}

const editor: Rule = (given) => {
  const call = given.valued('-c --cmd -u -S --eval')
  const files = call.operands.filter(({ text }) => !text.startsWith('+'))
  const commands = [
    ...call.options.values('-c', '--cmd', '--eval'),
    ...call.operands,
    ...(call.input ? [call.input] : []),
  ]
  if (
    call.open ||
    commands.some(({ text }) => /(^|[+:%\s])!|system\(|delete[(-]|shell-command/.test(text))
  ) {
    call.destroys('Has an editor run commands')
  }
  changesOperands('edit')(call.with(files))
}

export const text: Family = {
  ...each(
    `head ghead tail gtail tac nl more od hexdump hexyl hd strings rev fold fmt expand unexpand
      paste join comm column colrm col pr tsort look cmp diff3 colordiff difft zcat gzcat bzcat
      xzcat zstdcat lz4cat zless zmore zdiff jless csvlook csvcut csvstat csvgrep csvsort csvjson
      in2csv nm objdump readelf otool size dwarfdump pdfinfo pdffonts identify afinfo zipinfo
      diffstat pup tokei`,
    reader,
  ),
  ...each(
    'tr seq jot yes expr bc cal ncal factor numfmt units uuidgen getopt envsubst c++filt figlet jo',
    inert,
  ),
  'cat gcat': cat,
  cut: valued('-d -f -c -b', reader),
  diff: valued('-x -I --exclude', reader),
  'bat batcat delta': all(reader, hook('--pager'), cases({ cache: write(), '': inert })),
  less: all(reader, output('-o', '-O', '--log-file'), (call) => {
    if (call.args.some(({ text }) => /^\+[^!|]*[!|]/.test(text)))
      call.destroys('Has less run a command')
  }),
  'sort gsort shuf sdiff': valued(
    '-o -k -t -S -T --output',
    all(reader, output('-o', '--output'), hook('--compress-program', '--diff-program')),
  ),
  iconv: valued('-f -t -o', all(reader, output('-o', '--output'))),
  'cloc scc': all(reader, output('-o', '--out', '--output', '--report-file')),
  'base64 base32 basenc': valued('-o -w -b', all(reader, decodes, output('-o', '--output'))),
  uniq: filter('-f -s -w'),
  xxd: all(filter('-c -g -l -s -o -n -len -cols'), decodes),
  pdftotext: cases({ '* $': write(), '': filter('-f -l -r -enc') }, '-f -l -r -enc'),
  'split csplit': all(reader, write('Splits a file into several')),
  'sed gsed': sed,
  'awk gawk mawk nawk': awk,
  'jq gojq jaq yq xq tomlq': cases({
    '-i|--inplace|--in-place|--split-exp': changesOperands('edit', 1),
    '': jq,
  }),
  sd: cases({ '-p|--preview': reader, '* * $': inert, '': changesOperands('edit', 2) }),
  'xmllint htmlq glow mdcat gron mediainfo': all(
    valued('--xpath', reader),
    output('-o', '--output', '--Logfile', '--LogFile'),
    (call) => {
      if (call.operands.some(({ text }) => /^\w+:\/\//.test(text))) query(call)
    },
  ),
  ffprobe: (call) =>
    call.args.some(({ text }) => /^(-o$|-report$|\w+:\/\/)/.test(text))
      ? call.writes()
      : reader(call),
  xmlstarlet: cases({ 'sel|el|val|fo': reader }),
  'xsv qsv': cases({
    'headers|count|stats|table|select|search|slice|frequency|sort': all(
      reader,
      output('-o', '--output'),
    ),
  }),
  mlr: (call) => {
    const acts = call.args.some(({ text }) => /\b(system|exec)\b/.test(text))
    if (acts) call.destroys('Runs code that starts other programs')
    if (call.args.some(({ text }) => /^(-I|tee|split|put)$/.test(text))) call.writes()
    reader(call)
  },
  exiftool: (call) =>
    call.args.some(({ text }) => /[=<]|^-(o|w|delete\w*|tagsfromfile|geotag|if)$/i.test(text))
      ? changesOperands('edit')(call)
      : reader(call),
  plutil: cases({
    '-convert|-replace|-insert|-remove|-create|-extract': (call) =>
      call.changes(call.args.slice(-1)),
    '': reader,
  }),
  'man info apropos whatis': hook('-P', '--pager', '-H'),
  'vi vim nvim view ex ed nano emacs micro hx': editor,
}
