import {
  all,
  configures,
  deploys,
  destroy,
  dropsData,
  dryRun,
  each,
  inert,
  query,
  showsSecret,
  systemInstall,
  uploads,
  write,
  type Family,
} from '../rules/basic'
import type { Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { byVerbs, isDryRun, ordinary, unlessAsking } from '../rules/unknown'
import { alarmIn, wordsOf } from '../rules/verbs'
import { textsOf, wordSet } from '../value'
import { sqlClient } from './databases'
import { runsRemotely } from './network'
import { runsInProject } from './python'

const changesCloud = destroy('Changes live cloud resources')
const removesCloud = destroy('Removes cloud resources or their data')

const ASKS =
  wordSet(`get list ls describe show view status info logs log tail read search lookup query scan
    head filter wait whoami inspect history validate check diff preview plan download pull export
    open print simulate estimate help version dev build`)
const CHANGES = wordSet(`create update put set unset modify patch apply add attach detach
  associate disassociate authorize enable disable start stop restart resize scale replace import
  move mv rename cancel suspend deallocate invoke send up down sync swap upgrade execute register
  change edit grant redeploy abandon schedule bulk transfer on off`)

/** In `logs delete`, the first word is no verb. */
const ALSO_NOUNS = wordSet(
  'logs log search build dev export history query plan filter version preview check scan view',
)

const isVerb = (word: string) => ASKS.has(word) || CHANGES.has(word) || alarmIn(word) !== null

/** For a service's own tool, the first word that is a verb says whether it asks or changes. */
const service: Rule = (call) => {
  if (isDryRun(call)) return dryRun(call)
  if (textsOf(call.args).join() === 'version') return
  const names = textsOf(call.operands)
    .filter((text) => /^[a-z][\w:-]*$/.test(text))
    .slice(0, 6)
  const words = names.flatMap(wordsOf)
  if (words.at(-1) === 'help' || call.args.at(-1)?.text === '--help') return call.writes()
  for (const [at, word] of words.entries()) {
    const isSubject = ALSO_NOUNS.has(word) && words.slice(at + 1).some(isVerb)
    if (ASKS.has(word) && !isSubject)
      return /secret|token|password|credentials/.test(words.join())
        ? showsSecret(call)
        : query(call)
    const isNoun = /^(deploy|release|rollout)$/.test(word) && ASKS.has(words[at + 1] ?? '')
    const effect = isNoun ? null : alarmIn(word)
    if (effect) return effect.startsWith('delete') ? removesCloud(call) : deploys(call)
    if (CHANGES.has(word)) return changesCloud(call)
    if (word === 'login' || word === 'logout') return configures(call)
  }
  if (call.open) changesCloud(call)
  byVerbs(call)
}

const bucketCopy: Rule = (call) => {
  const target = call.operands.at(-1)
  if (call.options.has('--delete', '-d', '--delete-unmatched-destination-objects'))
    removesCloud(call)
  if (!target || call.open || target.text.includes('://')) return uploads(call)
  query(call)
  call.changes([target])
}

const bucket = cases({
  '--dryrun|--dry-run': dryRun,
  'ls|cat|du|stat|presign': query,
  'cp|sync|rsync|get': bucketCopy,
  'rm|rb|mv|del': removesCloud,
  'mb|website|put': changesCloud,
  '': service,
})

const remoteCommand =
  (...flags: string[]): Rule =>
  (call) =>
    runsRemotely(call, call.valued(flags.join(' ')).options.values(...flags))

const CLOUD_VALUED = `--profile --region --endpoint-url --output --query --project --zone
  --format --account --subscription -g --resource-group -n --name --exclude --include --acl
  --content-type --cache-control`
const HOST_VALUED =
  '-a --app -c --config -e --env --environment --project -P --token --scope --cwd -s --stage --remote-name'

export const clouds: Family = {
  'aws awslocal': cases(
    {
      'configure list|list-profiles': inert,
      'configure get|export-credentials': showsSecret,
      configure: configures,
      'eks update-kubeconfig': configures,
      'sso|sts': query,
      s3: bucket,
      'logs|athena start-query|start-live-tail': query,
      'ec2|ecs run-instances|run-task': changesCloud,
      '': service,
    },
    CLOUD_VALUED,
  ),
  gcloud: cases(
    {
      'config list|get|get-value': inert,
      'version|info': inert,
      'auth list': inert,
      'config set|unset': configures,
      'components install|update|remove': systemInstall,
      storage: bucket,
      'compute ssh': remoteCommand('--command'),
      '': service,
    },
    CLOUD_VALUED,
  ),
  'gsutil s3cmd s5cmd azcopy': cases({ copy: bucketCopy, '': bucket }, '-h -o'),
  ...each(
    'az azd doctl hcloud linode-cli oci ibmcloud scw vultr-cli civo openstack pscale neonctl nomad',
    (call) => service(call.valued(CLOUD_VALUED)),
  ),
  'terraform tofu terragrunt': cases({
    'run-all|run apply|destroy': changesCloud,
    'version|validate|graph': inert,
    'providers $': inert,
    'workspace list|show': inert,
    'fmt -check': inert,
    'plan|init|fmt|show|output|get|test|console': write(),
    destroy: removesCloud,
    'apply|import|taint|untaint|force-unlock|refresh': changesCloud,
    'state rm|mv|push|replace-provider': destroy("Rewrites the infrastructure's state"),
  }),
  pulumi: cases(
    { 'up|update|refresh|import|cancel': changesCloud, 'down|destroy': removesCloud },
    '-s --stack -C',
  ),
  'cdk cdktf sam serverless sls sst amplify copilot eb': cases({
    'bootstrap|sync|watch|create|setenv|import': changesCloud,
    'invoke local': ordinary,
    invoke: changesCloud,
  }),
  'ansible-playbook ansible-pull': cases(
    {
      '-C|--check|--syntax-check|--list-tasks|--list-hosts|--list-tags': dryRun,
      '': destroy('Changes other computers'),
    },
    '-i -e -l -t',
  ),
  ansible: (given) => {
    const call = given.valued('-m -a -i -e -l -u --module-name --args')
    const module = call.options.values('-m', '--module-name')[0]?.text ?? 'command'
    if (call.options.has('-b', '--become')) call.destroys('Runs with raised privileges')
    if (/(command|shell|raw)$/.test(module)) runsRemotely(call, call.options.values('-a', '--args'))
    else if (/(ping|setup|debug|stat)$/.test(module)) query(call)
    else call.destroys('Changes other computers')
  },
  packer: cases({ build: changesCloud }),
  'puppet chef-client salt salt-call nixos-rebuild darwin-rebuild home-manager chezmoi stow': cases(
    {
      'status|diff|list|generations|build|parser': write(),
      '': unlessAsking(configures),
    },
  ),
  'vercel vc now surge': cases(
    {
      'ls|list|inspect|logs|whoami|pull|dev|build|link|help|teams|init': write(),
      'env|domains|dns|alias|project|projects|certs|secrets ls|list|pull|inspect': query,
      'rm|remove': removesCloud,
      '': unlessAsking(deploys),
    },
    HOST_VALUED,
  ),
  heroku: cases(
    {
      run: (call) => runsRemotely(call, call.operands),
      'pg:psql|psql': sqlClient('-c --command', '-f --file', '-a'),
      'config|config:get': showsSecret,
      '': service,
    },
    '-a --app -r --remote',
  ),
  'fly flyctl': cases(
    {
      'ssh console': remoteCommand('-C', '--command'),
      'scale show': query,
      launch: deploys,
      '': service,
    },
    HOST_VALUED,
  ),
  railway: cases(
    { run: runsInProject('-s -e'), 'variables --set': changesCloud, '': service },
    HOST_VALUED,
  ),
  wrangler: cases(
    {
      'd1 execute': sqlClient('--command', '--file'),
      'd1 migrations apply|create !--remote': write(),
      '': service,
    },
    HOST_VALUED,
  ),
  supabase: cases({
    'db reset': dropsData,
    'stop --no-backup': dropsData,
    'start|init|gen|link|status|test': ordinary,
    'migration|functions new|up|serve|list': ordinary,
    '': service,
  }),
  firebase: cases(
    {
      'emulators:exec': all(write(), (call) => call.runsScript(call.operands[0])),
      'emulators:start|serve|init|use': write(),
      '': service,
    },
    `${HOST_VALUED} --only`,
  ),
  'netlify ntl render dokku kamal cap koyeb convex shopify': (call) =>
    service(call.valued(HOST_VALUED)),
  stripe: cases({
    'listen|trigger|logs': query,
    '--live': service,
    'refunds|payouts|transfers create': changesCloud,
    '* cancel': changesCloud,
  }),
}
