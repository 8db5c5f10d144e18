// Draws the app icon and the launch screen's mark for both phone projects from the theme's colours.
import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { palettes } from '@farnod/shared/theme'
import { chromium } from '@playwright/test'
import { chromiumOptions } from '../../../test/support/chromium'
import { APP_ROOT } from './project'

// On Android's canvas of 108, inside the circle of 66 that every launcher shows.
const SHAPES = [
  { color: 'yellow', path: 'M54,29L67,51H41Z' },
  { color: 'blue', path: 'M30.5,64.5a11,11 0 1 0 22,0a11,11 0 1 0 -22,0Z' },
  { color: 'red', path: 'M56,54h21v21h-21Z' },
] as const
const IOS_VIEW_BOX = '18 18 72 72'

type Inks = Record<'paper' | (typeof SHAPES)[number]['color'], string>

const ANDROID = join(APP_ROOT, 'android/app/src/main/res')
const IOS = join(APP_ROOT, 'ios/Farnod/Images.xcassets')
const NOTICE = '<!-- Written by `npm run icons`. -->'
const SCHEMES = ['light', 'dark'] as const

function write(path: string, content: string | Buffer) {
  mkdirSync(dirname(path), { recursive: true })
  writeFileSync(path, content)
}

function writeAndroidColors(folder: string, inks: Inks) {
  const names = ['paper', ...SHAPES.map(({ color }) => color)] as const
  const colors = names.map((name) => `    <color name="${name}">${inks[name]}</color>\n`)
  write(
    join(ANDROID, folder, 'colors.xml'),
    `${NOTICE}\n<resources>\n${colors.join('')}</resources>\n`,
  )
}

function writeAndroidMark() {
  const paths = SHAPES.map(
    ({ color, path }) =>
      `    <path android:fillColor="@color/${color}" android:pathData="${path}" />`,
  )
  write(
    join(ANDROID, 'drawable/mark.xml'),
    `${NOTICE}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
${paths.join('\n')}
</vector>
`,
  )
}

function writeIosContents(set: string, contents: object) {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)
  write(join(IOS, set, 'Contents.json'), `${json}\n`)
}

const iosVariant = (scheme: (typeof SCHEMES)[number]) => ({
  idiom: 'universal',
  ...(scheme === 'dark' && { appearances: [{ appearance: 'luminosity', value: 'dark' }] }),
})

function iosColor(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => `0x${hex.slice(at, at + 2)}`)
  return { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } }
}

const browser = await chromium.launch(chromiumOptions())
const page = await browser.newPage()

async function writeIosPicture(set: string, filename: string, size: number, inks: Inks) {
  const paths = SHAPES.map(({ color, path }) => `<path fill="${inks[color]}" d="${path}"/>`)
  await page.setViewportSize({ width: size, height: size })
  await page.setContent(
    `<body style="margin:0;background:${inks.paper}">
      <svg style="display:block" viewBox="${IOS_VIEW_BOX}">${paths.join('')}</svg>`,
  )
  const omitBackground = inks.paper === 'transparent'
  write(join(IOS, set, filename), await page.screenshot({ omitBackground }))
  return filename
}

const icons = []
const marks = []
for (const scheme of SCHEMES) {
  const inks = palettes[scheme]
  const filename = await writeIosPicture('AppIcon.appiconset', `${scheme}.png`, 1024, inks)
  icons.push({ ...iosVariant(scheme), filename, platform: 'ios', size: '1024x1024' })

  for (const scale of [2, 3]) {
    const name = `${scheme}@${scale}x.png`
    await writeIosPicture('Mark.imageset', name, 192 * scale, { ...inks, paper: 'transparent' })
    marks.push({ ...iosVariant(scheme), filename: name, scale: `${scale}x` })
  }
}
await browser.close()

writeIosContents('AppIcon.appiconset', { images: icons })
writeIosContents('Mark.imageset', { images: marks })
writeIosContents('Paper.colorset', {
  colors: SCHEMES.map((scheme) => ({
    ...iosVariant(scheme),
    color: iosColor(palettes[scheme].paper),
  })),
})
writeAndroidColors('values', palettes.light)
writeAndroidColors('values-night', palettes.dark)
writeAndroidMark()
