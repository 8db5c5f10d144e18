import { countOf } from '@farnod/shared/text'
import { space } from '@farnod/shared/theme'
import { ScrollView, StyleSheet } from 'react-native'
import { useTemplateStore } from '../../stores/templates'
import { Chip } from '../ui'

type Props = { setAside: number; onNextDraft: () => void; onInsert: (words: string) => void }

export function ComposeChips({ setAside, onNextDraft, onInsert }: Props) {
  const templates = useTemplateStore((state) => state.templates)
  if (templates.length === 0 && setAside === 0) return null
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {setAside > 0 && (
        <Chip
          icon="swap-horizontal"
          label={countOf(setAside, 'other draft')}
          onPress={onNextDraft}
        />
      )}
      {templates.map(({ id, label, body }) => (
        <Chip
          key={id}
          label={label}
          accessibilityHint="Inserts its text, and sends nothing"
          onPress={() => onInsert(body)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg, marginVertical: -6 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
})
