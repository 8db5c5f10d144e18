import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type SessionTab = 'conversation' | 'diff' | 'terminal'

export type MachineSheet = 'address' | 'rename' | 'remove'

export type TabParams = { Home: undefined; Settings: undefined }

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  Pairing: undefined
  Session: { machineId: string; sessionId: string; tab?: SessionTab }
  Approval: { machineId: string; approvalId: string }
  /** `unrevoked` is a machine that was just removed, but couldn't be told so. */
  Machines: { unrevoked?: { name: string; phoneId: string } } | undefined
  Machine: { machineId: string; sheet?: MachineSheet }
  Templates: undefined
  Notifications: undefined
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>

// React Navigation's own way to give `useNavigation` its types.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
