import { radius, space, stroke } from '@farnod/shared/theme'
import { useEffect, useState } from 'react'
import { StyleSheet, Text, View, type LayoutChangeEvent } from 'react-native'
import { useStore } from 'zustand'
import type { TerminalHandle } from '../../stores/terminal'
import { useTheme } from '../../theme/use-theme'
import { IconButton } from '../ui'
import { PANE_PADDING } from './Grid'
import { LiveScreen, TOOLS_CLEARANCE } from './LiveScreen'
import { PANE } from './paint'
import { paneType, type Size } from './PaneRow'
import { ScrollbackView } from './ScrollbackView'
import type { Scrollback } from './use-scrollback'

/** Platforms round a glyph's width in their own ways, and the user may have enlarged all text. */
const RULER = '0'.repeat(100)

type Props = { terminal: TerminalHandle; scrollback: Scrollback; hasTools: boolean }

export function Pane({ terminal, scrollback, hasTools }: Props) {
  const { colors } = useTheme()
  const { screen, hasControl, feed } = useStore(terminal.store)
  const [cell, setCell] = useState<Size | null>(null)
  const [viewport, setViewport] = useState<Size | null>(null)
  const [isFitted, setFitted] = useState(false)

  useEffect(() => {
    if (screen) terminal.acknowledge(screen.frame)
  }, [terminal, screen])

  const measureCell = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setCell({ width: layout.width / RULER.length, height: layout.height })
  const drawn = screen && cell && viewport && { screen, cell, viewport }
  const fittedScale = drawn ? (viewport.width - 2 * PANE_PADDING) / (screen.width * cell.width) : 1
  const isWide = fittedScale > 0 && fittedScale < 1
  const scale = isFitted && isWide ? fittedScale : 1
  const toggleFit = () => setFitted(!isFitted)
  const { past } = scrollback
  const tool = [styles.tool, { backgroundColor: colors.card, borderColor: colors.outline }]

  return (
    <View style={[styles.frame, { borderColor: colors.outline }]}>
      <View aria-hidden style={styles.ruler}>
        <Text style={paneType} onLayout={measureCell}>
          {RULER}
        </Text>
      </View>
      <View
        role="group"
        aria-label="Terminal screen"
        style={styles.fill}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      >
        {drawn && !past && (
          <LiveScreen
            {...drawn}
            scale={scale}
            isTyping={hasControl}
            clearance={hasTools ? TOOLS_CLEARANCE : PANE_PADDING}
            onTap={toggleFit}
          />
        )}
        {drawn && past && (
          <ScrollbackView
            {...drawn}
            scale={scale}
            past={past}
            columns={screen.width}
            onNearTop={scrollback.loadEarlier}
          />
        )}
      </View>
      <View style={[styles.tools, !hasTools && !past && styles.hidden]}>
        <View style={tool}>
          <IconButton
            icon={past ? 'arrow-collapse-down' : 'history'}
            label={past ? 'Back to the live screen' : 'Show the scrollback'}
            disabled={!past && feed.status !== 'live'}
            onPress={past ? scrollback.close : scrollback.open}
          />
        </View>
        {isWide && (
          <View style={tool}>
            <IconButton
              icon={isFitted ? 'magnify-plus-outline' : 'fit-to-screen-outline'}
              label={isFitted ? 'Show at full size' : 'Fit to the screen'}
              onPress={toggleFit}
            />
          </View>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: PANE.ground,
    borderWidth: stroke.outline,
    borderRadius: radius.md,
  },
  fill: { flex: 1 },
  ruler: { position: 'absolute', width: 10_000, alignItems: 'flex-start', opacity: 0 },
  tools: {
    position: 'absolute',
    right: PANE_PADDING,
    bottom: PANE_PADDING,
    flexDirection: 'row',
    gap: space.sm,
  },
  hidden: { display: 'none' },
  tool: { borderWidth: stroke.hairline, borderRadius: radius.md },
})
