import { useMachines } from '../../hooks/use-machine'
import { useDevice } from '../../hooks/use-runtime'
import { Banner, Card, EmptyState, Section } from '../ui'
import { PushRow } from './PushRow'

export function PushSettings() {
  const { pushRelay } = useDevice()
  const machines = useMachines()
  return (
    <>
      {!pushRelay && (
        <Banner
          icon="bell-off-outline"
          text="Push isn't available in this build"
          detail="While Farnod is open, a new request still shows a banner and a count on Home."
        />
      )}
      {machines.length === 0 ? (
        <EmptyState
          icon="bell-outline"
          title="No computers yet"
          message="Pair a computer from Home, and its switch appears here."
        />
      ) : (
        <Section
          label="Push"
          note="A push names only the computer and the session. It carries no command, message or code."
        >
          <Card layout="rows">
            {machines.map((machine) => (
              <PushRow key={machine.id} machine={machine} />
            ))}
          </Card>
        </Section>
      )}
    </>
  )
}
