import { isClosed } from '@farnod/shared/schema'
import { space } from '@farnod/shared/theme'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Request } from '../../services/request'
import { Button, column, Footer, Text } from '../ui'
import { AnswerControls } from './AnswerControls'
import { CardScroller } from './CardScroller'
import { Fact } from './Fact'
import { RequestContent } from './RequestContent'
import { RequestFrame } from './RequestFrame'
import { RequestStatus } from './RequestStatus'
import { useCard } from './use-card'

// With less room, pinned buttons would leave none for the command.
const MIN_HEIGHT_TO_PIN = 700

type Props = { machineId: string; request: Request }

export function FullCard(card: Props) {
  const { body, absence, form, options, denyEffect, cannotAllow } = useCard(
    card.machineId,
    card.request,
  )
  const navigation = useNavigation()
  const { height, fontScale } = useWindowDimensions()
  const { bottom } = useSafeAreaInsets()
  // Decided once, so that the keyboard can't move the buttons. A question's fields need the room.
  const [pinned] = useState(
    card.request.kind !== 'question' && height / fontScale >= MIN_HEIGHT_TO_PIN,
  )
  const actions = (
    <View style={styles.actions}>
      <RequestStatus {...card} cannotAllow={cannotAllow} />
      {options && <AnswerControls {...card} options={options} form={form} />}
      {isClosed(card.request.state) && <Button label="Done" onPress={() => navigation.goBack()} />}
    </View>
  )
  return (
    <>
      <CardScroller tabIndex={0} contentContainerStyle={[column, styles.content]}>
        <RequestFrame {...card}>
          {body ? (
            <RequestContent {...card} body={body} form={form} layout="full" />
          ) : (
            <Text tone="soft">{absence}</Text>
          )}
        </RequestFrame>
        {denyEffect && (
          <View style={styles.denial}>
            <Fact label="If you deny">
              <Text>{denyEffect}</Text>
            </Fact>
          </View>
        )}
        {!pinned && <View style={{ paddingBottom: bottom }}>{actions}</View>}
      </CardScroller>
      {pinned && (
        <Footer>
          <CardScroller alwaysBounceVertical={false} style={{ maxHeight: height / 2 }}>
            {actions}
          </CardScroller>
        </Footer>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingBottom: space.lg },
  denial: { paddingHorizontal: 14 },
  actions: { gap: space.sm },
})
