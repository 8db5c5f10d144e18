import { nameOf } from '../findings'
import {
  all,
  destroy,
  dryRun,
  each,
  hook,
  inert,
  leaksSecrets,
  query,
  uploads,
  valued,
  type Family,
} from '../rules/basic'
import type { Call, Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { alarmIn } from '../rules/verbs'
import { joinArgs, textsOf, withText, type Arg } from '../value'
import { transfer } from './files'
import { LOOPBACK } from './http'
import { shell } from './shells'

const REMOTE_PATH = /^[^/]*:/

/** Runs a line on another computer, where no folder is the project. */
export function runsRemotely(call: Call, words: Arg[]): void {
  const scope = call.scope.fork(call.scope.review.place.home, 'remote')
  call.writes('Connects to another computer')
  if (words.length > 0 || call.open) call.runsScript(joinArgs(words), scope)
  else if (call.input) shell(call.with([], call.name, scope))
  if (call.input && !/typed|download/.test(call.input.origin)) uploads(call)
}

const SSH_VALUED = '-b -c -D -E -e -F -I -i -J -L -l -m -O -o -p -Q -R -S -W -w'

const ssh: Rule = (given) => {
  const beforeHost = given.valued(SSH_VALUED, true)
  const call = beforeHost.with(beforeHost.operands.slice(1)).valued(SSH_VALUED, true)
  for (const { options } of [beforeHost, call]) {
    if (options.has('-R')) call.destroys('Opens this computer to the network')
    for (const option of options.values('-o')) {
      const line = /^(?:proxy|local)command[= ](.*)/is.exec(option.text)?.[1]
      if (line) call.runsScript(withText(option, line))
    }
  }
  runsRemotely(call, call.operands)
}

const copiesAcross: Rule = (call) => {
  const target = call.operands.at(-1)
  const sources = call.operands.slice(0, -1)
  if (call.open || (target && sources.length > 0 && REMOTE_PATH.test(target.text))) {
    call.destroys(
      `Sends ${call.list(sources)} to ${nameOf(target?.text.split(':')[0] ?? 'a server')}`,
    )
  } else {
    call.reads(transfer(call))
  }
}

const rawSocket: Rule = (call) => {
  const local = call.operands.some(({ text }) => LOOPBACK.test(text))
  const sent = call.input
  if (sent && !local && sent.origin !== 'typed') uploads(call)
  if (sent && alarmIn(sent.text)) call.destroys('Sends a command that may delete something')
  if (
    call.open ||
    call.options.has('-e', '-c', '--exec', '--sh-exec') ||
    textsOf(call.args).some((text) => /^(exec|system|file|open):/i.test(text))
  ) {
    call.destroys('Hands a program or file to the network')
  }
  query(call)
}

const exposes = destroy('Opens this computer to the network')

export const network: Family = {
  'ssh mosh autossh': ssh,
  sshpass: (call) => call.runs(call.valued('-p -f -d', true).operands),
  scp: valued('-P -i -o -F -J -l -c -S', copiesAcross),
  rsync: cases(
    {
      '-n|--dry-run|--list-only': dryRun,
      [`--delete|--del|--delete-before|--delete-during|--delete-after|--delete-delay|--delete-excluded|
      --remove-source-files`]: destroy('Deletes files as it copies'),
      '': all(copiesAcross, hook('--rsync-path')),
    },
    '-e -f --rsh --exclude --include --filter --exclude-from --files-from',
  ),
  rclone: cases({
    'ls|lsd|lsl|lsf|lsjson|size|tree|cat|check|about|listremotes': query,
    '-n|--dry-run': dryRun,
    'copy|copyto': copiesAcross,
    'sync|bisync|move|moveto|rcat|deletefile|dedupe': destroy(
      'Deletes or overwrites files as it copies',
    ),
  }),
  'nc ncat netcat socat telnet websocat wscat': rawSocket,
  'sftp ftp lftp tftp ncftpput croc wormhole ffsend pastebinit smbclient': uploads,
  'mail mailx sendmail mutt msmtp swaks': destroy('Sends mail'),
  'ssh-copy-id': destroy('Gives a key access to another computer'),
  'ngrok lt localtunnel bore': exposes,
  cloudflared: cases({ 'tunnel list|info': query, tunnel: exposes }),
  tailscale: cases({ 'status|ip|version': inert, 'up|down|set|funnel|serve|logout|file': exposes }),
  ...each(
    'ping ping6 dig nslookup host whois traceroute tracepath mtr drill doggo nmap ssh-keyscan tldr',
    all(leaksSecrets, query),
  ),
}
