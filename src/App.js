import {
  MutationCache,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import CrashBoundary from './components/common/CrashBoundary';
import DoubleTapGuard from './components/common/DoubleTapGuard';
import ToastHost from './components/common/ToastHost';
import {RuntimeContext} from './context/RuntimeContext';
import {useRuntimeLifecycle} from './hooks/useRuntimeLifecycle';
import LaunchGate from './navigator/LaunchGate';
import CrashScreen from './screens/Crash/Crash.screen';

// Screens read connectivity from the store, so queries never pause themselves.
const QUERY_OPTIONS = {networkMode: 'always', retry: false};

// A failure is logged under the first element of its key, which is a constant.
const createQueryClient = logger =>
  new QueryClient({
    defaultOptions: {
      queries: QUERY_OPTIONS,
      mutations: {...QUERY_OPTIONS, mutationKey: ['unnamed']},
    },
    queryCache: new QueryCache({
      onError: (error, {queryKey}) =>
        logger.logError(`query.${queryKey[0]}`, error),
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, {options}) =>
        logger.logError(`mutation.${options.mutationKey[0]}`, error),
    }),
  });

const AppInstance = ({services, isRestart, onRestart}) => {
  const runtime = useRuntimeLifecycle(services, isRestart);
  const [queryClient] = useState(() => createQueryClient(services.logger));
  if (!runtime) {
    return null;
  }

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={queryClient}>
          <ToastHost>
            <CrashBoundary
              fallback={<CrashScreen onRestart={onRestart} />}
              onError={error => services.logger.logError('app.render', error)}>
              <LaunchGate />
            </CrashBoundary>
          </ToastHost>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
};

/** The root component. The entry point supplies `services`, real or fake. */
const App = ({services}) => {
  const [restartCount, setRestartCount] = useState(0);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DoubleTapGuard>
          <AppInstance
            key={restartCount}
            isRestart={restartCount > 0}
            services={services}
            onRestart={() => setRestartCount(restartCount + 1)}
          />
        </DoubleTapGuard>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
