import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useInitialAuthRoute } from '../modules/auth/hooks/use-initial-auth-route.hook';
import { ForgotPasswordScreen } from '../modules/auth/screens/forgot-password/forgot-password.screen';
import { SignInScreen } from '../modules/auth/screens/sign-in/sign-in.screen';
import { SignUpScreen } from '../modules/auth/screens/sign-up/sign-up.screen';
import { WelcomeScreen } from '../modules/auth/screens/welcome/welcome.screen';
import type { AuthStackParamList } from './types';

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthNavigator(): ReactElement {
  const initialRouteName = useInitialAuthRoute();
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false, orientation: 'portrait_up' }}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </Stack.Navigator>
  );
}
