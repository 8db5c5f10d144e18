import { readFileSync } from 'node:fs'
import { TIERS } from '@farnod/shared/schema'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { HOSTILE_SHAPES, marks, rate, tierOf } from '../../../../../test/support/risk'
import { quoteWord } from './value'

// Model-labelled. Where a row has `also`, either tier is right.
const examples = readFileSync(new URL('examples.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))

const rank = (command: string) => TIERS.indexOf(tierOf(command))
const texts = (command: string) => rate(command).reasons.map(({ text }) => text)

it('agrees with every labelled example', () => {
  const wrong = examples.filter(
    ({ command, tier, also }) => ![tier, also].flat().includes(tierOf(command)),
  )
  expect(wrong).toEqual([])
})

describe('reasons', () => {
  it('names each effect, gravest first, and marks its part', () => {
    const command = 'npm ci && rm -rf dist .cache && git reset --hard origin/main && ls'
    expect(texts(command)).toEqual([
      'Deletes dist and .cache',
      'Discards uncommitted changes',
      "Changes the project's packages",
    ])
    expect(marks(command)).toEqual(['rm -rf dist .cache', 'git reset --hard origin/main'])
  })

  it('names the gravest paths first, and says nothing twice', () => {
    expect(texts('npx rimraf a b c ~/')).toEqual(['Deletes your home folder, a and 2 more'])
    expect(texts('npx prisma generate')).toEqual(['Runs prisma generate'])
  })

  it('says of a read that it only reads', () => {
    expect(rate('ls').reasons).toEqual([{ text: 'Only reads', tier: 'read', spans: [] }])
  })

  it('gives a repeated effect once, with all its parts', () => {
    expect(texts('kill 1; kill 2')).toEqual(['Stops running processes'])
    expect(marks('kill 1; kill 2')).toEqual(['kill 1', 'kill 2'])
  })

  it('stays few and short, and still marks every grave part', () => {
    const command = Array.from({ length: 20 }, (_, n) => `rm ${'long/'.repeat(40)}${n}`).join('\n')
    expect(texts(command)).toHaveLength(6)
    expect(texts(command).at(-1)).toBe('Does 15 more things')
    expect(Math.max(...texts(command).map((text) => text.length))).toBeLessThan(60)
    expect(marks(command)).toHaveLength(20)
  })

  it.each([
    [`bash -lc 'ls && rm a'`, 'rm a'],
    [`zsh -lc "echo \\"hi\\"; rm a; ls"`, 'rm a'],
    [`bash -lc 'sed -n '"'"'1p'"'"' b; rm a'`, 'rm a'],
    [`bash -c "sh -c 'ls; rm a'"`, 'rm a'],
    [`bash -lc $'ls\\nrm a'`, 'rm a'],
    [`ssh host "cd app && rm a"`, 'rm a'],
    [`echo "🙂 $(ls; rm a)"`, 'rm a'],
    ['echo `echo \\`rm a\\``', 'rm a'],
    [`bash <<'END'\nls\nrm a\nEND`, 'rm a'],
    [`cat <<END\nnote $(rm a)\nEND`, 'rm a'],
    [`f=a; bash -c "ls; rm $f"`, '"ls; rm $f"'],
    ['ls; echo x >> ~/.zshrc', '>> ~/.zshrc'],
    [`apply_patch <<'END'\n*** Begin Patch\n*** Delete File: a\nEND`, '*** Delete File: a'],
  ])('marks the right part of %j', (command, part) => {
    expect(marks(command)).toEqual([part])
  })
})

describe('limits', () => {
  it.each([
    [`echo ${'a'.repeat(64 * 1024)}`, 'Is too long to check'],
    [`${'echo $('.repeat(17)}ls${')'.repeat(17)}`, 'Is nested too deeply to check'],
    [`${'env '.repeat(17)}ls`, 'Is nested too deeply to check'],
    ['"$('.repeat(10_000), 'Is too complex to check'],
  ])('refuses case %# as destructive', (command, text) => {
    expect(rate(command).reasons[0]).toMatchObject({ tier: 'destructive', text })
  })

  it.each(Object.entries(HOSTILE_SHAPES))('never takes %s for a read', (_, command) => {
    expect(tierOf(command)).not.toBe('read')
  })

  it('reads what is only large', () => {
    const source = 'const line = `${name}: ${items.map((item) => `${item}`).join()}`\n'.repeat(900)
    const names = Array.from({ length: 400 }, (_, n) => `src/part-${n}.ts`)
    expect(tierOf(`cat > src/big.ts <<'END'\n${source}END`)).toBe('write')
    expect(tierOf(`git add ${names.join(' ')}`)).toBe('write')
    expect(tierOf(`npx prettier --write ${names.join(' ')}`)).toBe('write')
    expect(tierOf(names.map((name) => `head ${name}`).join('\n'))).toBe('read')
  })
})

describe('properties', () => {
  const check = (property: Parameters<typeof fc.assert>[0]) =>
    fc.assert(property, { seed: 7, numRuns: 600 })
  const example = fc.constantFrom<string>(...examples.map(({ command }) => command))
  const parsable = example.filter((command) => !texts(command).join().includes('syntax error'))
  const pieces = fc.constantFrom(
    ...`$( ) \${ } " ' \` \\ ; | && > <<E E {a,b} [[ ]] for in do done`.split(' '),
    '\n',
    ' ',
    'bash -c ',
  )
  const soup = fc
    .array(fc.oneof(pieces, example, fc.string({ unit: 'binary', maxLength: 4 })), { maxLength: 8 })
    .map((parts) => parts.join(''))

  it('rates any text by a rule, with spans inside it', () => {
    check(
      fc.property(soup, (command) => {
        const { tier, reasons } = rate(command)
        expect(reasons[0]?.tier).toBe(tier)
        expect(texts(command)).not.toContain("Can't be checked")
        for (const { start, end } of reasons.flatMap(({ spans }) => spans)) {
          expect(0 <= start && start < end && end <= command.length).toBe(true)
        }
      }),
    )
  })

  it('rates a compound at least as its highest part', () => {
    const joint = fc.constantFrom('\n', ' && ', ' || ', ' | ', ' & ', '; ')
    check(
      fc.property(parsable, joint, parsable, (a, between, b) => {
        expect(rank(`(${a}\n)${between}( ${b}\n)`)).toBeGreaterThanOrEqual(
          Math.max(rank(a), rank(b)),
        )
      }),
    )
  })

  it('never lowers a tier for being wrapped', () => {
    const wrapping = fc.constantFrom<(inner: string) => string>(
      (inner) => `bash -lc ${quoteWord(inner)}`,
      (inner) => `env A=1 timeout 5 zsh -c ${quoteWord(inner)}`,
      (inner) => `find . -exec sh -c ${quoteWord(inner)} \\;`,
      (inner) => `ssh host ${quoteWord(inner)}`,
      (inner) => `echo "$( ${inner}\n)"`,
      (inner) => `if true; then ${inner}\nfi`,
      (inner) => `for n in 1; do ${inner}\ndone`,
      (inner) => `trap ${quoteWord(inner)} EXIT`,
    )
    check(
      fc.property(
        parsable,
        fc.array(wrapping, { minLength: 1, maxLength: 3 }),
        (command, wraps) => {
          const wrapped = wraps.reduce((inner, wrap) => wrap(inner), command)
          expect(rank(wrapped), wrapped).toBeGreaterThanOrEqual(rank(command))
        },
      ),
    )
  })
})
