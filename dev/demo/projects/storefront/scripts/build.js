import { cpSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'

const CACHE = '.cache/prices.json'
const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'))

const config = readJson('build.json')
if (!config.reuseCache || !existsSync(CACHE)) cpSync(config.prices, CACHE)

const items = Object.entries(readJson(CACHE)).map(
  ([name, cents]) => `<li>${name}: €${(cents / 100).toFixed(2)}</li>`,
)
mkdirSync('dist', { recursive: true })
writeFileSync('dist/index.html', `<ul>${items.join('')}</ul>\n`)
console.log(`Built ${items.length} products into dist/`)
