import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Linking, Platform, StatusBar} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Credits,
  LanguagePacks,
  SavedScan,
  ScanResult,
  Onboarding,
  PairPicker,
  Paywall,
  AddPair,
  AlertEditor,
} from 'components';
import {LINK_PREFIX, WATCHLIST_PATH} from 'services/widgets/places';
import {useColors, useIsDark} from 'theme';
import {displayName} from '../../app.json';
import {ROUTE} from './routes';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator();

// Widgets open pricescanner://watchlist. A static web host would not serve such paths.
const linking = {
  enabled: Platform.OS !== 'web',
  prefixes: [LINK_PREFIX],
  // The default gives up after 150 ms, which a slow phone's launch can take.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    screens: {[ROUTE.tabs]: {screens: {[ROUTE.watchlist]: WATCHLIST_PATH}}},
  },
};

const documentTitle = {formatter: () => displayName};

export const AppNavigator = () => {
  const onboarded = useSelector(state => state.settings.onboarded);
  const isDark = useIsDark();
  const colors = useColors();
  const theme = {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      notification: colors.accent,
      background: colors.ground,
      card: colors.card,
      text: colors.text,
      border: colors.line,
    },
  };
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {onboarded ? (
          <>
            <Stack.Screen name={ROUTE.tabs} component={Tabs} />
            <Stack.Screen name={ROUTE.pairPicker} component={PairPicker} />
            <Stack.Screen name={ROUTE.paywall} component={Paywall} />
            <Stack.Screen name={ROUTE.addPair} component={AddPair} />
            <Stack.Screen
              name={ROUTE.alertEditor}
              component={AlertEditor}
              getId={({params}) => params?.alertId ?? 'new'}
            />
            <Stack.Screen name={ROUTE.scanResult} component={ScanResult} />
            <Stack.Screen name={ROUTE.savedScan} component={SavedScan} />
            <Stack.Screen
              name={ROUTE.languagePacks}
              component={LanguagePacks}
            />
            <Stack.Screen name={ROUTE.credits} component={Credits} />
          </>
        ) : (
          <Stack.Screen name={ROUTE.onboarding} component={Onboarding} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
