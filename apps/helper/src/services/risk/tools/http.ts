import { nameOf } from '../findings'
import { sqlDanger } from '../languages/sql'
import { output, type Family } from '../rules/basic'
import type { Call, Rule } from '../rules/call'
import { alarmIn } from '../rules/verbs'
import { isHidden, isSecret, textsOf, withText, type Arg } from '../value'

export const LOOPBACK =
  /^(\w+:\/\/)?([^/@]*@)?(localhost|127\.[\d.]+|0\.0\.0\.0|\[::1\]|(?=:\d))(:[^/@]*)?([/?]|$)/
const MOVES_MONEY = /^(refunds?|charges|payouts|transfers)$/

type Request = { method: string; urls: Arg[]; bodies: Arg[]; files: Arg[]; headers: Arg[] }

function rateRequest(call: Call, { method, urls, bodies, files, headers }: Request): void {
  const local = urls.length > 0 && urls.every(({ text }) => LOOPBACK.test(text))
  const host = nameOf(
    /^(?:\w+:\/\/)?(?:[^/@]*@)?([^/?]+)/.exec(urls[0]?.text ?? '')?.[1] ?? 'a server',
  )
  const isInput = ({ text }: Arg) => /^(-|\.|\/dev\/stdin)$/.test(text)
  const queries = urls.filter(({ text }) => isHidden(text.split('?')[1] ?? ''))
  const sent = [...bodies, ...queries, ...(call.input && files.some(isInput) ? [call.input] : [])]
  const named = files.filter((file) => !isInput(file))
  call.reads(named)
  call.writes(`Sends a request to ${host}`)

  const leaks =
    sent.some(isSecret) ||
    urls.some(isSecret) ||
    headers.some(
      ({ origin, text }) =>
        origin === 'secret' || (origin === 'token' && !/auth|key|token|cookie/i.test(text)),
    )
  if (leaks && !local) call.destroys(`Sends a secret to ${host}`)
  else if (
    call.open ||
    (!local && (named.length > 0 || sent.some(({ origin }) => origin === 'files')))
  ) {
    call.destroys(`Sends ${named.length > 0 ? call.list(named) : 'local data'} to ${host}`)
  }

  if (!/^(GET|HEAD|OPTIONS|POST|PUT|PATCH|)$/i.test(method))
    call.destroys(`Asks ${host} to delete something`)
  if (/^P/i.test(method) || bodies.length + files.length > 0) {
    const steps = urls.flatMap(
      ({ text }) =>
        text
          .replace(/^\w+:\/\//, '')
          .split('?')[0]
          ?.split('/')
          .slice(1) ?? [],
    )
    const alarm = steps
      .slice(-3)
      .find(
        (step) =>
          (alarmIn(step) && !/upload|submit|push|password/.test(step)) ||
          (!local && MOVES_MONEY.test(step)),
      )
    if (alarm) call.destroys(`Asks ${host} to “${nameOf(alarm)}”`)
    const danger = sqlDanger(
      textsOf(bodies)
        .filter((text) => /^(drop|delete|truncate|alter) /i.test(text))
        .join(';'),
    )
    if (danger) call.destroys(danger)
  }
  call.output.origin = 'download'
}

function savesByName(call: Call): void {
  const files = call.operands.map((url) =>
    withText(url, url.text.split('/').at(-1) || 'index.html'),
  )
  call.changes(files)
  call.saves(files)
}

const CURL_BODIES = [
  '-d',
  '--data',
  '--data-binary',
  '--data-ascii',
  '--data-urlencode',
  '--json',
  '-F',
  '--form',
]

const curl: Rule = (given) => {
  const call =
    given.valued(`${CURL_BODIES.join(' ')} --data-raw --form-string -X --request -H --header -o --output
    --output-dir -T --upload-file -u --user -A --user-agent -e -b --cookie -c --cookie-jar -D --dump-header
    -w --write-out -m --max-time --connect-timeout --retry --retry-delay -x --proxy --url -K --config -r
    -C -E --cert --key --cacert --resolve --unix-socket --max-redirs --limit-rate --proto --noproxy`)
  const { options } = call
  const fields = options.values(...CURL_BODIES)
  const attached = fields.flatMap((field) => {
    const file = /^(?:[\w[\].-]*=[@<]|@|\w+@(?=[./~]))([^;]*)/.exec(field.text)?.[1]
    return file === undefined ? [] : [withText(field, file)]
  })
  rateRequest(call, {
    method: options.values('-X', '--request').at(-1)?.text ?? '',
    urls: [...call.operands, ...options.values('--url')],
    bodies: [...fields, ...options.values('--data-raw', '--form-string')],
    files: [...attached, ...options.values('-T', '--upload-file')],
    headers: options.values('-H', '--header', '-A', '-e'),
  })
  output('-o', '--output', '--output-dir', '-c', '--cookie-jar', '-D', '--dump-header')(call)
  if (options.has('-O', '--remote-name')) savesByName(call)
}

const wget: Rule = (given) => {
  const call =
    given.valued(`-O -o -P -T -t -U -i --output-document --directory-prefix --header --method
    --post-data --post-file --body-data --body-file`)
  const { options } = call
  rateRequest(call, {
    method: options.values('--method').at(-1)?.text ?? '',
    urls: call.operands,
    bodies: options.values('--post-data', '--body-data'),
    files: options.values('--post-file', '--body-file'),
    headers: options.values('--header'),
  })
  output('-O', '-o', '-P', '--output-document', '--directory-prefix')(call)
  if (!options.has('-O', '-P', '--output-document', '--directory-prefix', '--spider'))
    savesByName(call)
}

const httpie: Rule = (given) => {
  const call = given.valued('-a --auth -A -o --output -p --print --session --timeout')
  const hasMethod = /^(GET|HEAD|POST|PUT|PATCH|DELETE|OPTIONS)$/i.test(call.operands[0]?.text ?? '')
  const rest = call.operands.slice(hasMethod ? 1 : 0)
  const items = rest.slice(1)
  const isHeader = ({ text }: Arg) => /^[\w-]+:(?!=)/.test(text)
  const attached = items.filter(({ text }) => /^[\w-]*(:?=)?@/.test(text))
  rateRequest(call, {
    method: hasMethod ? (call.operands[0]?.text ?? '') : '',
    urls: rest.slice(0, 1),
    bodies: items.filter((item) => !isHeader(item)),
    files: [
      ...attached.map((item) => withText(item, item.text.replace(/^[^@]*@/, ''))),
      ...(call.input ? [call.word('-')] : []),
    ],
    headers: items.filter(isHeader),
  })
  output('-o', '--output')(call)
}

export const http: Family = { 'curl curlie': curl, wget, 'http https xh xhs': httpie }
