/** Each is a font's PostScript name and its file's name, so that it serves iOS and Android alike. */
export const fonts = {
  serif: 'SourceSerif4-Bold',
  text: 'Geist-Regular',
  strong: 'Geist-SemiBold',
  code: 'GeistMono-Regular',
  codeStrong: 'GeistMono-Bold',
} as const

export const typeStyles = {
  display: { fontFamily: fonts.serif, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fonts.serif, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: fonts.strong, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fonts.text, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fonts.text, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  code: { fontFamily: fonts.code, fontSize: 13, lineHeight: 20 },
  codeStrong: { fontFamily: fonts.codeStrong, fontSize: 13, lineHeight: 20 },
} as const

/** How far large text may grow in what doesn't scroll, so that the page keeps its room. */
export const maxTextScale = { tight: 1.3, bar: 1.4 } as const

export type TextVariant = keyof typeof typeStyles
