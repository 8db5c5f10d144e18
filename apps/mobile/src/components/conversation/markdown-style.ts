import { fonts, radius, space, typeStyles, type ColorName } from '@farnod/shared/theme'
import type { MarkdownStyle } from 'react-native-enriched-markdown'

export function markdownStyle(colors: Record<ColorName, string>): MarkdownStyle {
  // Each font file is one weight, so none may be made bolder still.
  const block = { color: colors.ink, fontWeight: 'normal', marginTop: 0, marginBottom: space.sm }
  const body = { ...typeStyles.body, ...block }
  const title = { ...typeStyles.title, ...block }
  const subtitle = { ...typeStyles.strong, ...block }
  return {
    paragraph: body,
    h1: title,
    h2: title,
    h3: subtitle,
    h4: subtitle,
    h5: subtitle,
    h6: subtitle,
    strong: { fontFamily: fonts.strong, fontWeight: 'normal' },
    strikethrough: { color: colors.soft },
    link: { color: colors.blue, underline: true },
    list: { ...body, bulletColor: colors.ink, markerColor: colors.soft },
    blockquote: { ...body, borderColor: colors.outline, backgroundColor: colors.card },
    code: {
      fontFamily: fonts.code,
      fontSize: 14,
      color: colors.ink,
      backgroundColor: colors.well,
      borderColor: colors.well,
    },
    codeBlock: {
      ...typeStyles.code,
      ...block,
      backgroundColor: colors.well,
      borderColor: colors.well,
      borderRadius: radius.md,
      padding: space.md,
    },
    table: {
      ...typeStyles.small,
      ...block,
      headerFontFamily: fonts.strong,
      headerTextColor: colors.ink,
      headerBackgroundColor: colors.well,
      rowEvenBackgroundColor: colors.card,
      rowOddBackgroundColor: colors.card,
      borderColor: colors.hairline,
    },
    taskList: {
      checkedColor: colors.blue,
      checkmarkColor: colors.onFill,
      checkedTextColor: colors.soft,
      borderColor: colors.outline,
    },
    thematicBreak: { color: colors.hairline, marginTop: space.sm, marginBottom: space.sm },
    image: { height: typeStyles.body.lineHeight, marginBottom: space.sm },
  }
}
