import {
  all,
  cleans,
  destroy,
  dryRun,
  inert,
  query,
  systemInstall,
  write,
  type Family,
} from '../rules/basic'
import { cases } from '../rules/cases'
import { byVerbs, unlessAsking } from '../rules/unknown'

export const packages: Family = {
  brew: cases({
    'list|ls|leaves|deps|uses|config|doctor|desc|shellenv|missing|help|commands': inert,
    '--prefix|--cellar|--cache|--repository|--repo !-f|--force': cases({
      '* *': systemInstall,
      '': inert,
    }),
    'services|tap $': inert,
    'services|bundle list|info|check': inert,
    'info|search|outdated|home|fetch': query,
    'bundle dump': write(),
    services: destroy('Starts, stops or changes a service'),
    '-n|--dry-run': dryRun,
    '': unlessAsking(systemInstall),
  }),
  'apt apt-get aptitude apt-mark': cases(
    {
      'list|show|search|policy|depends|rdepends|showmanual|showhold': inert,
      '-s|--simulate|--dry-run': dryRun,
      'download|source|changelog': query,
      '': unlessAsking(systemInstall),
    },
    '-o -t',
  ),
  'apt-cache dpkg-query': inert,
  dpkg: cases({
    '-i|-r|-P|--install|--remove|--purge|--configure': systemInstall,
    '-l|-L|-s|-S|-c|-I|--list|--listfiles|--status|--search|--print-architecture|--get-selections':
      inert,
    '': unlessAsking(systemInstall),
  }),
  rpm: cases({ '-q|--query|-V': inert, '': unlessAsking(systemInstall) }),
  'pacman yay paru': cases({
    '-Q|--query': inert,
    '-S -s|-i !-y|-u': inert,
    '': unlessAsking(systemInstall),
  }),
  'dnf yum microdnf zypper apk port choco winget scoop': cases({
    'list|info|search|provides|repolist|installed|find|check-update|outdated': query,
    '': unlessAsking(systemInstall),
  }),
  'snap flatpak mas': cases({
    'list|version': inert,
    'info|find|search': query,
    '': unlessAsking(systemInstall),
  }),
  softwareupdate: cases({
    '-l|--list|--history !-i|--install': query,
    '': unlessAsking(systemInstall),
  }),
  'add-apt-repository apt-key dpkg-reconfigure installer emerge easy_install nix-channel':
    systemInstall,
  'nix-env': cases({ '-q|--query': inert, '': unlessAsking(systemInstall) }),
  'nix-collect-garbage': cleans,
  nix: cases({
    'profile install|add|remove|upgrade': systemInstall,
    'store gc|delete': cleans,
    'develop|shell': all(write(), (call) => {
      const at = call.args.findIndex(({ text }) => text === '-c' || text === '--command')
      call.runs(at < 0 ? [] : call.args.slice(at + 1))
    }),
    run: (call) =>
      byVerbs(
        call.with(call.args.map((arg) => ({ ...arg, text: arg.text.replace(/^[^#]*#/, '') }))),
      ),
  }),
}
