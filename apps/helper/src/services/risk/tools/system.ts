import { anyOf, withWords } from '../patterns'
import {
  changesOperands,
  configures,
  destroy,
  each,
  inert,
  kills,
  write,
  type Family,
} from '../rules/basic'
import type { Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { unlessAsking } from '../rules/unknown'
import { textsOf } from '../value'

const changesSystem = destroy("Changes the computer's settings")
const changesService = destroy('Starts, stops or changes a service')
const changesDisk = destroy('Changes disks or what is mounted')
const schedules = destroy('Changes scheduled jobs')

/** Shows a setting when it is given nothing to set. */
const showsOrSets = (flags = '', sets = '--set'): Rule =>
  cases({ [sets]: changesSystem, $: inert, '': changesSystem }, flags)

/** Only asks when its first word says so. */
const asksBy =
  (asking: RegExp, otherwise: Rule): Rule =>
  (call) => {
    const [verb, ...rest] = textsOf(call.args).filter((text) => text !== '--no-pager')
    const alsoActs = rest.some((text) =>
      /^-{1,2}(set|add|remove|forget|enable|disable|[dcFe]$)/.test(text),
    )
    if (verb === undefined ? call.open : alsoActs || !asking.test(verb)) otherwise(call)
  }

export const system: Family = {
  ...each(
    `ps pgrep pidof pstree top htop btop free uptime uname whoami id groups who w last users
      logname tty nproc lscpu lsblk lsusb lspci lsmod lsmem lshw lsns lslocks lsof netstat vmstat
      iostat mpstat pidstat vm_stat sw_vers system_profiler ioreg lsb_release getconf getent
      locale findmnt blkid ldd sensors memory_pressure neofetch fastfetch getenforce sestatus
      pmap pwdx fc-list fc-match java_home ipcs pkg-config systemd-detect-virt hostid infocmp
      getcap kextstat pbpaste`,
    inert,
  ),
  'pkill killall killall5 xkill skill taskkill': cases({ '-0 $': inert, '': kills }),
  'ipcrm tcpkill': kills,
  'systemd-analyze': asksBy(/^(blame|time|critical-chain|verify|security|calendar)$/, write()),
  stty: asksBy(/^(size|-a|-g)$/, write()),
  logrotate: cases({ '-d|--debug': inert, '': destroy('Deletes system logs') }),
  fuser: cases({ '-k|--kill': kills, '': inert }),
  ss: cases({ '-K|--kill': kills, '-D|--diag': write(), '': inert }),
  'shutdown reboot halt poweroff init telinit': destroy('Shuts down or restarts the computer'),
  'date gdate': (given) => {
    const call = given.valued('-d --date -r -f -v -z -I')
    const setsClock = call.operands.some(({ text }) => /^\d/.test(text)) && !call.options.has('-j')
    if (setsClock || call.options.has('-s', '--set')) call.destroys("Sets the computer's clock")
  },
  hostname: showsOrSets('', '-F|-b|--file'),
  dmesg: cases({ '-c|-C|--clear|--read-clear|-n|-D|-E': changesSystem, '': inert }),
  journalctl: cases({
    '--vacuum-time|--vacuum-size|--vacuum-files|--rotate|--flush': destroy('Deletes system logs'),
    '': inert,
  }),
  log: cases({ 'show|stream|stats': inert, 'erase|config': changesSystem }),
  sysctl: (call) => {
    const sets = call.operands.some(({ text }) => text.includes('='))
    if (sets || call.open || call.options.has('-w', '-p', '--system', '--write', '--load'))
      changesSystem(call)
  },
  systemctl: cases(
    {
      [`status|show|cat|is-active|is-enabled|is-failed|is-system-running|get-default|list-units|
      list-unit-files|list-timers|list-sockets|list-dependencies|list-jobs`]: inert,
      $: inert,
      '': unlessAsking(changesService),
    },
    '-t --type --state -p --property -n',
  ),
  'service rc-service': cases({
    '* status': inert,
    '--status-all': inert,
    '': unlessAsking(changesService),
  }),
  'launchctl supervisorctl': asksBy(
    /^(list|print|status|getenv|blame|version|tail|pid)/,
    changesService,
  ),
  pm2: cases({
    'list|ls|l|status|logs|show|describe|info|jlist|monit': inert,
    'stop|restart|reload|kill|delete|del': kills,
    'startup|unstartup|save|install': configures,
  }),
  'nginx apachectl apache2ctl httpd caddy': cases({
    '-s|-k': changesService,
    '-t|-T|-V|-S': inert,
    'configtest|validate|version': inert,
    'stop|restart|reload|graceful|trust': changesService,
  }),
  crontab: cases({ '$ -l !-r|-e': inert, '': schedules }, '-u'),
  'at batch atrm': cases({ '-l|-c !-r|-d': inert, '': schedules }),
  atq: inert,
  'timedatectl hostnamectl localectl loginctl resolvectl networkctl': asksBy(
    /^(status|show|list|timesync-status)/,
    changesSystem,
  ),
  'defaults gsettings dconf': cases({
    'read|read-type|domains|find|get|list|list-keys|list-schemas|list-recursively|dump': inert,
    '': unlessAsking(configures),
  }),
  'networksetup systemsetup scutil pmset csrutil spctl fdesetup tmutil mdutil pkgutil nvram update-alternatives':
    asksBy(
      anyOf(
        withWords(
          /^-{0,2}WORD/,
          `get list status show print dns proxy nwi latest destinationinfo pkgs pkg-info files
        display$ query`,
        ),
        /^-[gps]$/,
      ),
      changesSystem,
    ),
  plistbuddy: (call) => {
    const commands = call.valued('-c').options.values('-c')
    if (!commands.every(({ text }) => /^print\b/i.test(text)))
      changesOperands('edit')(call.valued('-c'))
  },
  ldconfig: cases({ '-p|--print-cache': inert, '': changesSystem }),
  lipo: cases({ '-info|-archs|-detailed_info !-create|-output': inert }),
  sips: cases(
    { '-g|--getProperty !-s|-z|-Z|-r|-c|--out': inert, '': changesOperands('edit') },
    '-g -Z',
  ),
  dscl: cases({ '-read|-list|-search': inert, '': changesSystem }),
  dscacheutil: cases({ '-flushcache': changesSystem, '': inert }),
  codesign: cases(
    { '-s|--sign|--remove-signature': changesOperands('edit'), '': inert },
    '-s --sign',
  ),
  ifconfig: cases({ '* *': changesSystem, '': inert }),
  ipconfig: asksBy(/^get/, changesSystem),
  ip: cases(
    {
      '-b|-batch !-br|-brief': changesSystem,
      '* show|list|ls|get|sh': inert,
      '* $': inert,
      '': changesSystem,
    },
    '-n -f',
  ),
  route: cases({ get: inert, $: inert, '': changesSystem }),
  arp: cases({ '-d|-s|-f': changesSystem, '': inert }),
  nmcli: cases({ '* show|status|list': inert, '* $': inert, $: inert, '': changesSystem }),
  'nvidia-smi': cases({
    '-pm|-pl|-ac|-lgc|-r|--gpu-reset|-c|-e|-mig': changesSystem,
    'mig|drain': changesSystem,
    '': inert,
  }),
  'iptables ip6tables': cases(
    { '-L|-S|--list !-F|-Z|-X|-D': inert, '': changesSystem },
    '-A -D -I -j -P -t',
  ),
  'ufw nft firewall-cmd pfctl': asksBy(/^(status|list|--list|--state|--get|-s)/, changesSystem),
  'mount swapon': cases({ '$ !-a|--all': inert, '': changesDisk }, '-t'),
  'diskutil hdiutil zfs zpool': asksBy(/^(list|info|status|get|imageinfo)$/, changesDisk),
  'fdisk sfdisk parted gdisk sgdisk': cases({ '-l|--list': inert, '': changesDisk }),
  ...each(
    `umount swapoff mkswap mkfs mke2fs newfs wipefs blkdiscard cryptsetup losetup mdadm fsck
      e2fsck resize2fs tune2fs hdparm lvremove lvreduce lvresize vgremove pvremove pvcreate
      eject`,
    changesDisk,
  ),
  ...each(
    `useradd userdel usermod adduser deluser groupadd groupdel groupmod gpasswd passwd chpasswd
      chsh sysadminctl dseditgroup modprobe insmod rmmod kextload kextunload setenforce
      update-grub grub-install update-ca-certificates locale-gen tccutil hwclock wg-quick`,
    changesSystem,
  ),
  'pbcopy xclip xsel wl-copy': write('Uses the clipboard'),
  'open xdg-open': write('Opens something on the computer'),
  'code code-insiders cursor codium': cases({
    '--list-extensions': inert,
    '--install-extension|--uninstall-extension': configures,
    '': write('Opens something on the computer'),
  }),
}
