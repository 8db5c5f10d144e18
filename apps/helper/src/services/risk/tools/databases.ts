import { codeDanger } from '../languages/code'
import { onlyQueries, sqlDanger } from '../languages/sql'
import { anyOf, withWords } from '../patterns'
import {
  all,
  deploys,
  destroy,
  dropsData,
  each,
  inert,
  kills,
  output,
  query,
  write,
  type Family,
} from '../rules/basic'
import type { Call, Rule } from '../rules/call'
import { cases } from '../rules/cases'
import { ordinary } from '../rules/unknown'
import { isHidden, textsOf, wordSet, type Arg } from '../value'

const unseenSql = destroy("Runs SQL that isn't shown")

function rateSql(call: Call, given: Arg[]): Arg[] {
  const scripts = [...given, ...(call.input ? [call.input] : [])]
  if (call.open) unseenSql(call)
  for (const { text } of scripts) {
    const danger = sqlDanger(text)
    if (danger) call.destroys(danger)
  }
  call.carries('files')
  return scripts
}

/** A client that takes SQL after the `inline` flags, from a file after `fromFile`, or as input. */
export const sqlClient =
  (inline: string, fromFile: string, flags = ''): Rule =>
  (given) => {
    const call = given
      .with(given.args.filter(({ text }) => text !== '--'))
      .valued(`${inline} ${fromFile} ${flags}`)
    const statements = call.operands.filter(({ text }) => /^\w+\s[^=]/.test(text))
    const files = call.options.values(...fromFile.split(' ')).filter(({ text }) => text !== '-')
    call.writes('Talks to a database')
    rateSql(call, [...call.options.values(...inline.split(' ')), ...statements])
    if (files.length > 0) unseenSql(call)
  }

const sqlite: Rule = (given) => {
  const call = given.valued('-cmd -c -s -f -init -separator -newline -nullvalue')
  const scripts = rateSql(call, [
    ...call.options.values('-cmd', '-c', '-s').filter(({ text }) => /[\s.]/.test(text)),
    ...call.operands.slice(1),
  ])
  call.reads(call.operands.slice(0, 1))
  if (call.args.some(({ text }) => text === '-init' || text === '-f')) unseenSql(call)
  const local = scripts.every(({ text }) => onlyQueries(text) && !text.includes('://'))
  if (scripts.length > 0 && local) return
  call.writes('Talks to a database')
  call.changes(call.operands.slice(0, 1))
}

const mongo: Rule = (given) => {
  const call = given.valued('--eval -f --file -u -p --host --port')
  const scripts = [...call.options.values('--eval'), ...(call.input ? [call.input] : [])]
  call.writes('Talks to a database')
  const fromFile =
    call.options.has('-f', '--file') || call.operands.some(({ text }) => text.endsWith('.js'))
  if (fromFile || call.open) call.destroys("Runs code that isn't shown")
  for (const { text } of scripts) {
    const drops = anyOf(
      withWords(
        /\.(WORD|findOneAnd\w+)\s?\(/,
        `drop* delete* remove update* replaceOne bulkWrite shutdownServer`,
      ),
      /\$out\b|\bdropDatabase\b/,
    )
    const danger = codeDanger(text)
    if (drops.test(text)) dropsData(call)
    else if (danger) call.destroys(danger)
  }
}

const REDIS_DANGERS =
  wordSet(`flushall flushdb del unlink getdel hdel srem zrem lrem ltrim xdel xtrim
    zremrangebyscore zremrangebyrank lpop rpop spop shutdown eval evalsha fcall swapdb migrate
    restore replicaof slaveof debug failover rename expire json.del ft.dropindex`)

const redis: Rule = (given) => {
  const call = given.valued('-h -p -a -n -u -s -r -i --user --pass --pattern')
  const lines =
    call.operands.length > 0
      ? [textsOf(call.operands).join(' ')]
      : (call.input?.text.split('\n') ?? [])
  call.writes('Talks to a database')
  const harms = lines.some((line) => {
    const [verb = '', next = ''] = line.trim().toLowerCase().split(/\s+/, 2)
    const isAdmin = /^(config|client|acl|script|cluster|function)$/.test(verb)
    return (
      REDIS_DANGERS.has(verb) ||
      isHidden(verb) ||
      (isAdmin && /^(set|kill|flush|reset|del)/.test(next))
    )
  })
  if (harms || call.open || call.options.has('--eval', '--pipe')) dropsData(call)
}

const migrations: Rule = (call) => {
  const words = textsOf(call.operands)
  const undoes = anyOf(
    withWords(
      /(^|[:_-])WORD([:_A-Z-]|$)/,
      `down undo revert redo drop reset rollback clean fresh refresh force wipe`,
    ),
    /^schema:sync$/,
  )
  const creates = words.some((word) => /(^|:)(create|new|make|generate|add)$/.test(word))
  ordinary(call)
  if ((call.open && words.length === 0) || (!creates && words.some((word) => undoes.test(word))))
    dropsData(call)
}

const dumps = all(
  write('Exports a database'),
  output('-f', '--file', '--out', '--result-file'),
  (call) => call.carries('files'),
)

export const databases: Family = {
  'psql pgcli usql': all(
    sqlClient('-c --command', '-f --file', '-d -h -p -U -v -F -P -o'),
    (call) => output('-o', '--output')(call.valued('-c -f -d -h -p -U -v -F -P -o --output')),
  ),
  'mysql mariadb mycli mysqlsh cqlsh': sqlClient('-e --execute', '--file', '-h -u -P -D'),
  sqlcmd: sqlClient('-Q -q', '-i', '-S -U -P -d'),
  'clickhouse-client clickhouse snowsql trino presto': sqlClient(
    '-q --query --execute',
    '-f --queries-file',
  ),
  cockroach: cases({ sql: sqlClient('-e --execute', '-f --file') }),
  'cypher-shell': (call) =>
    call.open || call.args.some(({ text }) => /\b(delete|drop|remove)\b/i.test(text))
      ? dropsData(call)
      : query(call),
  'sqlite3 sqlite duckdb litecli': sqlite,
  'mongosh mongo': mongo,
  'redis-cli valkey-cli keydb-cli': redis,
  'dropdb dropuser pg_resetwal pg_dropcluster': dropsData,
  pg_restore: cases({ '-l|--list': inert, '': dropsData }, '-d -h -U'),
  mongorestore: dropsData,
  'pg_dump pg_dumpall mysqldump mariadb-dump mongodump mongoexport': dumps,
  'pg_ctl pg_ctlcluster': cases(
    { status: inert, 'start|init|initdb': write(), '': kills },
    '-D -l -o -m',
  ),
  pg_isready: query,
  'pg_config pg_lsclusters': inert,
  prisma: cases(
    {
      'migrate reset': dropsData,
      'migrate deploy': deploys,
      'db push --force-reset|--accept-data-loss': dropsData,
      'db execute': sqlClient('', '--file'),
      'generate|format|validate|studio|init': ordinary,
      'migrate|db *': ordinary,
    },
    '--schema --name',
  ),
  'drizzle-kit': cases({ 'push --force': dropsData, drop: dropsData, '*': ordinary }),
  ...each(
    `knex sequelize typeorm typeorm-ts-node-commonjs mikro-orm dbmate goose migrate sqlx diesel
    flyway liquibase node-pg-migrate db-migrate migrate-mongo sqitch`,
    migrations,
  ),
  atlas: cases({ 'schema apply|clean !--dry-run': dropsData }),
  turso: cases({ 'db shell': sqlClient('', '') }),
  bq: cases({
    query: sqlClient('', ''),
    'load|cp': destroy('Sends or overwrites data in the cloud'),
  }),
}
