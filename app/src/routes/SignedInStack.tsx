import {createNativeStackNavigator} from '@react-navigation/native-stack';
import BookingDetailScreen from '../screens/BookingDetail/BookingDetailScreen';
import AffectedBookingsScreen from '../screens/Emergency/AffectedBookingsScreen';
import EmergencyScreen from '../screens/Emergency/EmergencyScreen';
import ProposeTimeScreen from '../screens/Emergency/ProposeTimeScreen';
import ChangePasswordScreen from '../screens/Profile/ChangePasswordScreen';
import DevicesScreen from '../screens/Profile/DevicesScreen';
import PrivateNoteScreen from '../screens/BookingDetail/PrivateNoteScreen';
import UnsentChangesScreen from '../screens/Unsent/UnsentChangesScreen';
import type {SignedInParams} from './params';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator<SignedInParams>();

export default function SignedInStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
      <Stack.Screen name="Emergency" component={EmergencyScreen} />
      <Stack.Screen
        name="AffectedBookings"
        component={AffectedBookingsScreen}
      />
      <Stack.Screen name="ProposeTime" component={ProposeTimeScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="PrivateNote" component={PrivateNoteScreen} />
      <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
    </Stack.Navigator>
  );
}
