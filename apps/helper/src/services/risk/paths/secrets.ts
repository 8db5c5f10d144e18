import { anyOf, withWords } from '../patterns'
import { wordSet } from '../value'

const SECRET_NAMES = wordSet(`.envrc .netrc _netrc .npmrc .pypirc .pgpass .my.cnf .mylogin.cnf
  .git-credentials .htpasswd .vault-token .s3cfg .boto .dockercfg .terraformrc .dev.vars .secrets
  .credentials.json .claude.json .sentryclirc auth.json token.json credentials kubeconfig
  key.properties keystore.properties wp-config.php .bash_history .zsh_history .psql_history
  .mysql_history logins.json key4.db cookies.sqlite .vault_pass .token`)

const SECRET_NAME = anyOf(
  /^\.env($|[.*?_[-])|\.env$|^id_(rsa|dsa|ecdsa|ed25519|\*)|^ssh_host_\w+_key$/,
  withWords(
    /\.WORD$/,
    `pem key p8 p12 pfx jks ppk keystore kdbx keychain(-db)? tfvars tfstate secrets? kubeconfig
    ovpn`,
  ),
)
const SECRET_DATA = withWords(
  /(^|[._-])WORD([._-]|$)/,
  `secrets? credentials? creds passwords? service[_-]?account(key)? adminsdk
  (api|private|sa|gcp)[_-]?keys? token`,
)
const DATA_FILE = /\.(json|ya?ml|toml|ini|txt|csv|conf|cfg|properties|xml|db|enc)$/
const HARMLESS = anyOf(
  /password[_-](reset|policy)|(reset|forgot|change)[_-]password/,
  /[._-](example|sample|template|tmpl|tpl|dist|defaults?|schema)($|\.)/,
  /\.(pub|md|d\.ts)$|^(known_hosts|authorized_keys)$/,
  /^(ca|cert|fullchain|chain|public|cacert)\.pem$/,
)
const SECRET_PLACE = anyOf(
  /\/\.(ssh|gnupg|aws|azure|kube|password-store|farnod|secrets)(\/|$)/,
  /\/\.config\/(gcloud|op|rclone|doctl|sops|gh\/hosts\.yml|hub)(\/|$)/,
  /\/\.docker\/config\.json$|\/library\/(keychains|cookies)|\/keyrings(\/|$)/,
  /\/etc\/(g?shadow|sudoers|ssl\/private)|^\/proc\/[^/]+\/environ$|\/run\/secrets(\/|$)/,
  /\/(login data|default\/cookies)$/,
)
const SOURCE_FILE = /\.([cm]?[jt]sx?|py|go|rs|rb|java|kt|swift|php|cs|c|h|cpp|sh|tf)$/

/** Whether a path names keys or credentials, and not a template of them or code about them. */
export function isSecretPath(path: string): boolean {
  const folded = path.toLowerCase()
  const name = folded.slice(folded.lastIndexOf('/') + 1)
  if (HARMLESS.test(name) || /\/\.(ssh|aws)\/config$|\/(locales?|i18n)\/\w/.test(folded))
    return false
  if (SECRET_NAMES.has(name) || SECRET_NAME.test(name) || SECRET_PLACE.test(folded)) return true
  if (/^\.(e|en)?[*?]+v?$/.test(name)) return true
  if (folded.endsWith(`/secrets/${name}`)) return !SOURCE_FILE.test(name)
  return DATA_FILE.test(name) && SECRET_DATA.test(name)
}
