import {
  all,
  configures,
  destroy,
  inert,
  output,
  query,
  showsSecret,
  uploads,
  kills,
  write,
  type Family,
} from '../rules/basic'
import type { Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { afterDashes } from './wrappers'

const changesKeys = destroy('Changes stored keys or secrets')

const readsKey: Rule = (call) => {
  call.reads([...call.options.values('-in', '-key', '-inkey'), ...call.operands])
  output('-out', '-keyout')(call)
}

export const secrets: Family = {
  'ssh-keygen': cases(
    {
      '-R|-p|-A': changesKeys,
      '-l|-F': inert,
      '-y': showsSecret,
      '-f': output('-f'),
      '': changesKeys,
    },
    '-f -t -b -C -N -P -F -R -E',
  ),
  'ssh-agent': cases({ '-k': kills }),
  'ssh-add': cases({ '-l|-L': inert, '-d|-D': changesKeys, '': write() }),
  openssl: cases(
    {
      'version|list|ciphers': inert,
      'x509|verify|dgst|sha1|sha256|md5|base64|crl|asn1parse|rand !-CAcreateserial': readsKey,
      s_client: (call) =>
        call.input && call.input.origin !== 'typed' ? uploads(call) : query(call),
      '': all(write(), readsKey),
    },
    '-in -out -key -keyout -inkey -subj -connect',
  ),
  'gpg gpg2': cases({
    [`--delete-key|--delete-keys|--delete-secret-key|--delete-secret-keys|--delete-secret-and-public-key|
      --send-keys|--import|--gen-key|--full-generate-key|--edit-key`]: changesKeys,
    '-k|-K|--list-keys|--list-secret-keys|--fingerprint|--verify|--show-keys': inert,
    '': all(showsSecret, output('-o', '--output')),
  }),
  security: cases({
    'find-identity|find-certificate|list-keychains !-s': inert,
    'find-generic-password|find-internet-password|dump-keychain|export|cms': showsSecret,
    '': changesKeys,
  }),
  keytool: cases({ '-delete': changesKeys }),
  mkcert: cases({ '-install|-uninstall': configures }),
  certbot: cases({ certificates: inert, '--dry-run': write(), '': changesKeys }),
  'vault bao consul etcdctl': cases({
    'read|get': showsSecret,
    'kv get': showsSecret,
    'write|put|operator|login': changesKeys,
    '* put|patch|write|enable|disable': changesKeys,
  }),
  'op bw pass gopass doppler infisical secret-tool dotenvx aws-vault chamber sops': cases({
    'run|exec': afterDashes(),
    'insert|edit|store|write|generate': changesKeys,
    '* set|edit|create': changesKeys,
    'read|get|show|lookup|export|decrypt': showsSecret,
    '* get|download': showsSecret,
    '-d|--decrypt': showsSecret,
  }),
}
