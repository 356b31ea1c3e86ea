import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { runtime } from './src/launch';
import { Shell } from './src/navigation/Shell';

export default function App(): ReactElement {
  return (
    <Provider store={runtime.store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Shell />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
