import {createNativeStackNavigator} from '@react-navigation/native-stack';
import FirstPasswordScreen from '../screens/SignIn/FirstPasswordScreen';
import RequestResetScreen from '../screens/SignIn/RequestResetScreen';
import ResetPasswordScreen from '../screens/SignIn/ResetPasswordScreen';
import SignInScreen from '../screens/SignIn/SignInScreen';
import {useSessionState} from '../shared/session/context';
import type {SignedOutParams} from './params';

const Stack = createNativeStackNavigator<SignedOutParams>();

export default function SignedOutStack() {
  const {phase} = useSessionState();
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {phase === 'mustChangePassword' ? (
        <Stack.Screen name="FirstPassword" component={FirstPasswordScreen} />
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="RequestReset" component={RequestResetScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
