import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import CrashBoundary from './components/common/CrashBoundary';
import ToastHost from './components/common/ToastHost';
import {RuntimeContext} from './context/RuntimeContext';
import {useRuntimeLifecycle} from './hooks/useRuntimeLifecycle';
import LaunchGate from './navigator/LaunchGate';
import CrashScreen from './screens/Crash/Crash.screen';
import {selectPendingUrl} from './stores/selectors/device';
import {createId} from './utils/ids';

// Screens read connectivity from the store, so queries never pause themselves.
const QUERY_OPTIONS = {networkMode: 'always', retry: false};
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {queries: QUERY_OPTIONS, mutations: QUERY_OPTIONS},
  });

const AppInstance = ({services, restart, onRestart}) => {
  const runtime = useRuntimeLifecycle(services, restart);
  const [queryClient] = useState(createQueryClient);

  const restartAfterStorageError = () =>
    onRestart(selectPendingUrl(runtime.store.getState()));
  // Replaying a link could repeat the crash.
  const restartAfterCrash = () => onRestart(null);

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={queryClient}>
          <CrashBoundary
            fallback={<CrashScreen onRestart={restartAfterCrash} />}>
            <LaunchGate onRestart={restartAfterStorageError} />
          </CrashBoundary>
          <ToastHost />
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
};

/** The root component. The entry point supplies `services`, real or fake. */
const App = ({services}) => {
  const [restart, setRestart] = useState(null);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <AppInstance
          key={restart?.id}
          restart={restart}
          services={services}
          onRestart={pendingUrl => setRestart({id: createId(), pendingUrl})}
        />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
