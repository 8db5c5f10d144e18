import { reveal } from '@farnod/shared/text'
import { Linking } from 'react-native'
import { showNotice } from '../../stores/notices'
import { Button, Sheet, Text } from '../ui'

type Props = { url: string; onClose: () => void }

/** A link's words can say anything, so its address shows first. */
export function LinkSheet({ url, onClose }: Props) {
  const isWebAddress = /^https?:\/\//i.test(url)
  function open() {
    onClose()
    Linking.openURL(url).catch(() => showNotice('This phone has no browser that opens that link.'))
  }
  return (
    <Sheet title={isWebAddress ? 'Open this link?' : 'This link'} onClose={onClose}>
      <Text selectable variant="code">
        {reveal(url)}
      </Text>
      <Text variant="small" tone="soft">
        {isWebAddress
          ? 'The agent wrote this address. Opening it sends all of it to that site.'
          : 'Farnod opens only web addresses.'}
      </Text>
      {isWebAddress && (
        <Button label="Open in the browser" icon="open-in-new" variant="primary" onPress={open} />
      )}
    </Sheet>
  )
}
