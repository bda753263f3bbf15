import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Icon, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import HeaderButton from "~/components/HeaderButton";
import Alarms from "~/scenes/Alarms";
import MapScene from "~/scenes/Map";
import Settings from "~/scenes/Settings";
import Zones from "~/scenes/Zones";
import { useWords } from "~/stores";

import appBarOptions from "./appBarOptions";

const Tab = createBottomTabNavigator();

const ICONS = {
  Zones: "map-marker-radius",
  Map: "map",
  Alarms: "bell-ring",
  Settings: "cog",
};
const BAR_HEIGHT = 62;

export default function Tabs({ navigation }) {
  const { t } = useWords();
  const theme = useTheme();
  const insets = useSafeAreaInsets();

  const callMeButton = () => (
    <HeaderButton
      icon="phone-in-talk"
      label={t("titles.CallMeNow")}
      onPress={() => navigation.navigate("CallMeNow")}
    />
  );

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        ...appBarOptions(theme),
        title: t(`titles.${route.name}`),
        tabBarAccessibilityLabel: t(`titles.${route.name}`),
        tabBarInactiveTintColor: theme.colors.onSurfaceVariant,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, paddingTop: 2 },
        tabBarLabelStyle: theme.fonts.labelMedium,
        tabBarAllowFontScaling: false,
        tabBarIcon: ({ focused, color }) => (
          <Icon
            source={`${ICONS[route.name]}${focused ? "" : "-outline"}`}
            size={26}
            color={color}
          />
        ),
      })}
    >
      <Tab.Screen
        name="Zones"
        component={Zones}
        options={{ headerRight: callMeButton }}
      />
      <Tab.Screen name="Map" component={MapScene} />
      <Tab.Screen name="Alarms" component={Alarms} />
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
}
