import type { StyledRun } from '@farnod/shared/schema'
import type { ControlClient } from '../tmux/control-client'

const BEYOND_ASCII = /\P{ASCII}/gu
const JOINER = '\u200d'
const EMOJI_SELECTOR = '\ufe0f'
const SKIN_TONED = /\p{Emoji_Modifier_Base}\p{Emoji_Modifier}$/u
const FLAG = /^\p{Regional_Indicator}{2}$/u
const QUESTION_SIZE = 200

type Piece = Pick<StyledRun, 'text' | 'cells'>
type Glyph = Required<Piece>

/** A capture holds no widths, and they differ between systems, so the running tmux is asked. */
export class CellWidths {
  private readonly widths = new Map<string, number>()
  private joinsEmoji = true
  private heedsJoiner = true

  constructor(private readonly tmux: Pick<ControlClient, 'run'>) {}

  async learn(lines: string[]): Promise<void> {
    const seen = new Set(lines.join('').match(BEYOND_ASCII))
    const unknown = [...seen].filter((character) => !this.widths.has(character))
    while (unknown.length > 0) {
      const characters = unknown.splice(0, QUESTION_SIZE)
      const formats = characters.map((character) => `#{w:#{l:${character}}}`).join(' ')
      const answer = await this.tmux.run([`display-message -p '#{version} ${formats}'`])
      const [version = '', ...widths] = answer.flat().join('').split(' ')
      this.joinsEmoji = !/^3\.[23](?!\d)/.test(version)
      this.heedsJoiner = !/^3\.2(?!\d)/.test(version)
      characters.forEach((character, index) =>
        this.widths.set(character, Number(widths[index] ?? 1)),
      )
    }
  }

  /** Splits a text into stretches of one cell a unit, and the glyphs that are anything else. */
  split(text: string): Piece[] {
    if (text.search(BEYOND_ASCII) < 0) return [{ text }]
    const pieces: Piece[] = []
    for (const glyph of this.glyphsOf(text)) {
      const last = pieces.at(-1)
      if (glyph.cells !== 1 || glyph.text.length > 1) pieces.push(glyph)
      else if (last && last.cells === undefined) last.text += glyph.text
      else pieces.push({ text: glyph.text })
    }
    return pieces
  }

  private glyphsOf(text: string): Glyph[] {
    const glyphs: Glyph[] = []
    for (const character of text) {
      const cells = this.widths.get(character) ?? 1
      const last = glyphs.at(-1)
      const joined = last && this.joinedWidth(last, character, cells)
      if (last && joined) glyphs[glyphs.length - 1] = { text: last.text + character, cells: joined }
      else glyphs.push({ text: character, cells })
    }
    return glyphs
  }

  /** The glyph's width with this character in it, or null when the character starts another. */
  private joinedWidth(glyph: Glyph, character: string, cells: number): number | null {
    if (character < '\x80') return null
    if (character === EMOJI_SELECTOR && this.joinsEmoji) return 2
    if (cells === 0 || (this.heedsJoiner && glyph.text.endsWith(JOINER))) return glyph.cells
    if (character.length === 1) return null
    const text = glyph.text + character
    if (SKIN_TONED.test(text)) return this.joinsEmoji ? 2 : glyph.cells + cells
    return FLAG.test(text) ? 2 : null
  }
}
