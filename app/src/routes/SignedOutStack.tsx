import {createNativeStackNavigator} from '@react-navigation/native-stack';
import SignInScreen from '../screens/SignIn/SignInScreen';
import type {SignedOutParams} from './params';

const Stack = createNativeStackNavigator<SignedOutParams>();

export default function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
