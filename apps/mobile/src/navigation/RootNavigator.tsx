import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { ApprovalScreen } from '../screens/ApprovalScreen'
import { MachineScreen } from '../screens/MachineScreen'
import { MachinesScreen } from '../screens/MachinesScreen'
import { NotificationsScreen } from '../screens/NotificationsScreen'
import { PairingScreen } from '../screens/PairingScreen'
import { SessionScreen } from '../screens/SessionScreen'
import { TemplatesScreen } from '../screens/TemplatesScreen'
import { TabNavigator } from './TabNavigator'
import type { StackParams } from './types'

const Stack = createNativeStackNavigator<StackParams>()

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Pairing" component={PairingScreen} />
      <Stack.Screen name="Session" component={SessionScreen} />
      <Stack.Screen name="Approval" component={ApprovalScreen} />
      <Stack.Screen name="Machines" component={MachinesScreen} />
      <Stack.Screen name="Machine" component={MachineScreen} />
      <Stack.Screen name="Templates" component={TemplatesScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
    </Stack.Navigator>
  )
}
