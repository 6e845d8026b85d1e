import { Tabs } from 'expo-router/js-tabs';
import Building from 'lucide-react-native/icons/building';
import Heart from 'lucide-react-native/icons/heart';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, layOutScreen } from '@/components/ui';
import { size, typeface, useAppTheme } from '@/constants';
import { useTranslation } from '@/locales';

const TABS = [
  { route: 'index', name: 'search', icon: Search },
  { route: 'map', name: 'map', icon: MapIcon },
  { route: 'favourites', name: 'favourites', icon: Heart },
  { route: 'my-listings', name: 'myListings', icon: Building },
  { route: 'profile', name: 'profile', icon: UserRound },
] as const;

const BAR_HEIGHT = 58;
/** «Избранное» fits a 320-point screen only with its tab's padding. */
const PAST_PADDING = { marginHorizontal: -5, maxWidth: 120 };

export default function TabsLayout() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenLayout={layOutScreen}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.label,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: true,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: {
          fontFamily: typeface.semibold,
          fontSize: 11,
          lineHeight: 16,
          ...PAST_PADDING,
        },
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={size.tabIcon} color={focused ? 'link' : 'label'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
