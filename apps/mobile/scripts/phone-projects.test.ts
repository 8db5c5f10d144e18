/** @jest-environment node */
// Nothing compiles ios/ and android/ in CI, so these tests tie them to the files that they name.
import { existsSync, readFileSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { palettes } from '@farnod/shared/theme'
import { name } from '../app.json'
import { version } from '../package.json'

const path = (...parts) => join(__dirname, '..', ...parts)
const read = (file) => readFileSync(path(file), 'utf8')
const all = (file, pattern) => [...read(file).matchAll(pattern)].map((match) => match[1])

const PLIST = 'ios/Farnod/Info.plist'
const XCODE_PROJECT = 'ios/Farnod.xcodeproj/project.pbxproj'
const ANDROID = 'android/app/src/main'

test('both projects start the component that index.js registers', () => {
  expect(read('ios/Farnod/SceneDelegate.swift')).toContain(`withModuleName: "${name}"`)
  expect(read(`${ANDROID}/java/app/farnod/mobile/MainActivity.kt`)).toContain(`String = "${name}"`)
})

test("both projects carry the app's version", () => {
  expect(all(XCODE_PROJECT, /MARKETING_VERSION = (.*);/g)).toEqual([version, version])
  expect(all('android/app/build.gradle', /versionName "(.*)"/g)).toEqual([version])
})

test('iOS registers every font, and the icons', () => {
  const fonts = readdirSync(path('assets/fonts')).filter((file) => file.endsWith('.ttf'))

  expect(all(PLIST, /<string>(.*\.ttf)</g)).toEqual([
    ...fonts.sort().map((font) => `fonts/${font}`),
    'MaterialDesignIcons.ttf',
  ])
})

test.each([
  ['android/settings.gradle', 'android', /"(\.\.\/.*?)"/g],
  ['android/app/build.gradle', 'android/app', /"(\.\.\/.*?)"/g],
  [XCODE_PROJECT, 'ios', /path = ((?:Farnod|\.\.)\/.*?);/g],
])('every path in %s exists', (file, folder, pattern) => {
  const paths = all(file, pattern)

  expect(paths).not.toEqual([])
  expect(paths.filter((named) => !existsSync(path(folder, named)))).toEqual([])
})

test.each([
  ['values', palettes.light],
  ['values-night', palettes.dark],
])("the icon's colours in %s are the theme's", (folder, { paper, yellow, blue, red }) => {
  expect(all(`${ANDROID}/res/${folder}/colors.xml`, />(#\w+)</g)).toEqual([
    paper,
    yellow,
    blue,
    red,
  ])
})
