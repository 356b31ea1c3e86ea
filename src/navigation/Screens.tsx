import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { usePalette } from '../hooks/usePalette';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { DetailScreen } from '../screens/Detail/DetailScreen';
import { DisplayScreen } from '../screens/Display/DisplayScreen';
import { FormScreen } from '../screens/Form/FormScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { VoicesScreen } from '../screens/Voices/VoicesScreen';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function Screens(): ReactElement {
  const { page } = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [page],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        <Stack.Screen name="Form" component={FormScreen} />
        <Stack.Screen name="Detail" component={DetailScreen} />
        <Stack.Screen name="Display" component={DisplayScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Voices" component={VoicesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
