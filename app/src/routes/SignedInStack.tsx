import {createNativeStackNavigator} from '@react-navigation/native-stack';
import WeekScreen from '../screens/Availability/WeekScreen';
import BookingDetailScreen from '../screens/BookingDetail/BookingDetailScreen';
import AffectedBookingsScreen from '../screens/Emergency/AffectedBookingsScreen';
import EmergencyScreen from '../screens/Emergency/EmergencyScreen';
import ProposeTimeScreen from '../screens/Emergency/ProposeTimeScreen';
import MessagesScreen from '../screens/Messages/MessagesScreen';
import NewThreadScreen from '../screens/Messages/NewThreadScreen';
import ThreadScreen from '../screens/Messages/ThreadScreen';
import FeedbackScreen from '../screens/Feedback/FeedbackScreen';
import NewFeedbackScreen from '../screens/Feedback/NewFeedbackScreen';
import PeriodScreen from '../screens/Period/PeriodScreen';
import PeriodEditorScreen from '../screens/PeriodEditor/PeriodEditorScreen';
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
      <Stack.Screen name="Period" component={PeriodScreen} />
      <Stack.Screen name="PeriodEditor" component={PeriodEditorScreen} />
      <Stack.Screen name="Week" component={WeekScreen} />
      <Stack.Screen name="Emergency" component={EmergencyScreen} />
      <Stack.Screen
        name="AffectedBookings"
        component={AffectedBookingsScreen}
      />
      <Stack.Screen name="ProposeTime" component={ProposeTimeScreen} />
      <Stack.Screen name="Messages" component={MessagesScreen} />
      <Stack.Screen name="NewThread" component={NewThreadScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="NewFeedback" component={NewFeedbackScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="PrivateNote" component={PrivateNoteScreen} />
      <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
    </Stack.Navigator>
  );
}
