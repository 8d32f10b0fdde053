import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {Toasts} from 'common/Toasts/Toasts';
import {FaultGuard, StorageGate} from 'components';
import {ServicesContext} from 'hooks/useServices';
import {AppNavigator} from 'navigation/AppNavigator';

const styles = StyleSheet.create({root: {flex: 1}});

export const App = ({store, services}) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <Provider store={store}>
          <StorageGate>
            <FaultGuard>
              <AppNavigator />
            </FaultGuard>
          </StorageGate>
          <Toasts />
        </Provider>
      </ServicesContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
