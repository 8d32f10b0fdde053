import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {Icon} from 'common/Icon/Icon';
import {History, Settings, Scanner, Converter, Watchlist} from 'components';
import strings from 'localization';
import {selectUnseenIds} from 'store/alerts/selectors';
import {typography, useColors} from 'theme';
import {ROUTE} from './routes';
import {useRequestedScreens} from './useRequestedScreens';

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 58;

const ICONS = {
  [ROUTE.scanner]: 'line-scan',
  [ROUTE.converter]: 'calculator-variant-outline',
  [ROUTE.watchlist]: 'star-outline',
  [ROUTE.history]: 'history',
  [ROUTE.settings]: 'cog-outline',
};

const iconOf =
  route =>
  ({color}) => <Icon name={ICONS[route.name]} size={24} color={color} />;

export const Tabs = ({navigation}) => {
  useRequestedScreens(navigation);
  const colors = useColors();
  const unseen = useSelector(selectUnseenIds).length;
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({route}) => ({
        headerShown: false,
        title: strings.tabs[route.name],
        tabBarIcon: iconOf(route),
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [
          typography.tab,
          {maxWidth: 80, marginHorizontal: -5},
        ],
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarBadgeStyle: {
          backgroundColor: colors.accent,
          color: colors.onAccent,
        },
        tabBarStyle: {height: BAR_HEIGHT + bottom},
      })}>
      <Tab.Screen name={ROUTE.scanner} component={Scanner} />
      <Tab.Screen name={ROUTE.converter} component={Converter} />
      <Tab.Screen
        name={ROUTE.watchlist}
        component={Watchlist}
        options={{
          tabBarBadge: unseen || undefined,
          tabBarAccessibilityLabel: strings.watchlist.tab(unseen),
        }}
      />
      <Tab.Screen name={ROUTE.history} component={History} />
      <Tab.Screen name={ROUTE.settings} component={Settings} />
    </Tab.Navigator>
  );
};
