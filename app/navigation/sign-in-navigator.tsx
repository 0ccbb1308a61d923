import { createStackNavigator } from '@react-navigation/stack';

import { SignInScreen } from '@/app/screens/sign-in/sign-in-screen';
import { SignInCodeScreen } from '@/app/screens/sign-in/sign-in-code-screen';

import type { SignInParamList } from './routes';
import { useStackOptions } from './stack-options';
import { ThemedNavigationContainer } from './themed-navigation-container';

const Stack = createStackNavigator<SignInParamList>();

export function SignInNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
