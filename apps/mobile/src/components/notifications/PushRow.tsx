import { useState } from 'react'
import { Switch } from 'react-native'
import { useDevice } from '../../hooks/use-runtime'
import type { Machine } from '../../services/machine'
import { setPush, usePushStore } from '../../stores/push'
import { useTheme } from '../../theme/use-theme'
import { ListRow, Span } from '../ui'

type Props = { machine: Machine }

export function PushRow({ machine: { id, name } }: Props) {
  const { colors } = useTheme()
  const { pushRelay } = useDevice()
  const on = usePushStore((settings) => settings[id] === true) && pushRelay !== null
  const [change, setChange] = useState<'none' | 'waiting' | 'failed'>('none')

  function toggle(wanted: boolean) {
    if (!pushRelay) return
    setChange('waiting')
    setPush(pushRelay, id, wanted).then(
      () => setChange('none'),
      () => setChange('failed'),
    )
  }

  const failure = (
    <Span role="alert" tone="red">
      {`Push couldn't be turned ${on ? 'off' : 'on'}. Check this phone's connection and its notification permission, then try again.`}
    </Span>
  )
  return (
    <ListRow
      title={name}
      subtitle={change === 'failed' ? failure : `Push is ${on ? 'on' : 'off'}`}
      trailing={
        <Switch
          aria-label={`Push for ${name}`}
          value={on}
          disabled={!pushRelay || change === 'waiting'}
          trackColor={{ true: colors.blue, false: colors.soft }}
          onValueChange={toggle}
        />
      }
    />
  )
}
