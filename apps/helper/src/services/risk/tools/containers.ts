import { zoneOf } from '../paths/zones'
import {
  configures,
  deploys,
  destroy,
  dryRun,
  inert,
  query,
  showsSecret,
  uploads,
  write,
  type Family,
} from '../rules/basic'
import type { Call, Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { byVerbs, ordinary } from '../rules/unknown'
import { withText, type Arg } from '../value'

const removes = destroy('Removes containers, images or volumes')
const stops = destroy('Stops running containers')
const changesCluster = destroy('Changes a live cluster')

const RUN_VALUED = `-e --env --env-file -v --volume --mount -w --workdir -u --user -p --publish
  --name --network --net --platform --entrypoint -l --label -m --memory --cpus --restart -h
  --hostname --add-host --gpus --device --cap-add --cap-drop --pull --shm-size --tmpfs --ulimit
  --index --pid --ipc --link --security-opt --volumes-from --log-driver --health-cmd
  --health-interval --dns`

function runsInside(call: Call, words: Arg[]): void {
  call.writes('Runs a command in a container')
  const scope = call.scope.fork('/container', 'container')
  if (words[0]?.text.startsWith('-')) byVerbs(call.with(words, call.name, scope))
  else call.runs(words, scope)
}

const containerCommand: Rule = (given) => {
  const call = given.valued(RUN_VALUED, true)
  const { options, operands, scope } = call
  const mounts = options
    .values('-v', '--volume')
    .map((mount) => withText(mount, mount.text.split(':')[0] ?? ''))
  const reachesHost = mounts.some(
    ({ text }) =>
      text === '/' ||
      text.endsWith('docker.sock') ||
      zoneOf(scope.resolve(text), scope.review.place) === 'guard',
  )
  if (reachesHost || options.has('--privileged') || options.values('--pid')[0]?.text === 'host') {
    call.destroys('Gives a container power over the computer')
  }
  call.reads(mounts)
  const words = [...options.values('--entrypoint').filter(({ text }) => text), ...operands.slice(1)]
  // A shell with nothing to run is only an open door.
  const idle = words.length === 1 && /(^|\/)(ba|z|a)?sh$/.test(words[0]?.text ?? '') && !call.input
  runsInside(call, idle ? [] : words)
}

const copiesOut: Rule = (call) => {
  call.writes()
  call.changes(call.operands.slice(-1).filter(({ text }) => !text.includes(':')))
}

/** Finds the subcommand after these flags, which may mean something else once it is named. */
const after =
  (flags: string, rule: Rule): Rule =>
  (given) => {
    const call = given.valued(flags, true)
    if (call.options.surely('--dry-run')) dryRun(call)
    else rule(call.with(call.operands).valued(''))
  }

const compose = after(
  '-f --file -p --project-name --profile --env-file --project-directory --progress --ansi',
  cases({
    'ps|logs|ls|images|top|port|version|stats|events': inert,
    'config !-o|--output': inert,
    'exec|run': containerCommand,
    'down -v|--volumes': destroy('Removes containers and their volumes'),
    'down|rm': removes,
    'stop|kill': stops,
    'up -V|--renew-anon-volumes': removes,
    'build --push': destroy('Publishes an image'),
    'up|build|pull|start|restart|create|watch': write(),
    cp: copiesOut,
  }),
)

const build: Rule = (call) => {
  ordinary(call)
  if (
    call.options.has('--push') ||
    call.args.some(({ text }) => /type=registry|push=true/.test(text))
  ) {
    call.destroys('Publishes an image')
  }
}

const docker: Rule = cases({
  compose,
  'history rm': removes,
  'history import|export': write(),
  'ps|images|logs|inspect|version|info|stats|top|port|history|diff|events|ls|list|df|du|show|exists':
    inert,
  'exec|run|create': containerCommand,
  'build|bake': build,
  'rm|rmi|remove|prune|reset': removes,
  'stop|kill': stops,
  push: destroy('Publishes an image'),
  'login|logout': configures,
  'context use': configures,
  'stack|service|swarm|node|secret ls|ps|logs|inspect|services': query,
  'stack|service|swarm|node|secret': deploys,
  'search|pull': query,
  cp: copiesOut,
  'start|restart|tag|save|load|export|commit': ordinary,
  'volume|network|buildx create': write(),
  'container|image|volume|network|system|buildx|builder|context|machine|pod': (call) =>
    call.operands.length > 0 ? docker(call) : byVerbs(call),
})

const KUBE_VALUED = `-n --namespace --context --kube-context --kubeconfig --cluster --user -s
  --server --as -o --output -l --selector -c --container -f --filename --request-timeout`

const podCommand: Rule = (call) => {
  const dashes = call.args.findIndex(({ text }) => text === '--')
  runsInside(call, dashes < 0 ? call.operands.slice(1) : call.args.slice(dashes + 1))
}

const kubectl = cases(
  {
    'version --client': inert,
    'config view --raw': showsSecret,
    'config view|current-context|get-contexts|get-clusters|get-users': inert,
    config: configures,
    'completion|help': inert,
    'get|describe secret|secrets': showsSecret,
    [`get|describe|logs|top|explain|version|cluster-info|api-resources|api-versions|events|diff|wait|
    port-forward|proxy|kustomize|status|whoami`]: query,
    'auth can-i|whoami': query,
    'rollout status|history': query,
    'exec|rsh': podCommand,
    '--dry-run': dryRun,
    cp: (call) =>
      call.open || call.operands.at(-1)?.text.includes(':') ? uploads(call) : copiesOut(call),
    delete: destroy('Deletes resources from a cluster'),
    [`apply|create|replace|patch|edit|set|scale|autoscale|rollout|drain|cordon|uncordon|taint|label|
    annotate|expose|run|debug|certificate`]: changesCluster,
  },
  KUBE_VALUED,
)

export const containers: Family = {
  'docker podman nerdctl finch buildah': after(
    '-H --host -c --context --config -l --log-level',
    docker,
  ),
  'docker-compose podman-compose': compose,
  'kubectl oc k kubecolor': kubectl,
  helm: cases(
    {
      'version|env|lint': inert,
      'template !--output-dir|--post-renderer|--repo|--dependency-update': inert,
      'repo|plugin|dependency list': inert,
      'list|ls|status|get|history|show|search|diff': query,
      '--dry-run': dryRun,
      'install|upgrade|rollback|uninstall|delete|del|un': changesCluster,
    },
    KUBE_VALUED,
  ),
  kustomize: cases({ 'build|version !-o|--output|--enable-exec': inert }),
  'helmfile skaffold tilt kapp istioctl kompose tk ko': cases(
    { 'apply|sync|run|dev|up|down|install': changesCluster },
    '-e -f -p',
  ),
  'argocd flux velero': cases({
    'app sync|set|patch|create': changesCluster,
    'bootstrap|reconcile|suspend|resume|install|create': changesCluster,
  }),
  'kubectx kubens': cases({ $: inert, '': configures }),
  'eksctl kops kubeadm': cases({
    'create|update|upgrade|scale|init|join|rolling-update': changesCluster,
  }),
  'minikube kind k3d colima limactl orb multipass vagrant': cases({
    'status|list|ls|version|ip|get|info|global-status': inert,
    '* list|ls': inert,
    stop: stops,
    'ssh -c': (call) => call.runs([call.word('ssh'), call.word('machine'), ...call.operands]),
  }),
  'skopeo crane oras': cases({ 'copy|cp|sync|tag': destroy('Publishes an image') }),
}
