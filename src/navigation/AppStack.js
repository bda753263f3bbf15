import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useTheme } from "react-native-paper";

import ActivityLog from "~/scenes/ActivityLog";
import AlarmEditor from "~/scenes/AlarmEditor";
import CallMeNow from "~/scenes/CallMeNow";
import OfflineMaps from "~/scenes/OfflineMaps";
import Onboarding from "~/scenes/Onboarding";
import PickPlace from "~/scenes/PickPlace";
import Privacy from "~/scenes/Privacy";
import Reliability from "~/scenes/Reliability";
import Vips from "~/scenes/Vips";
import ZoneEditor from "~/scenes/ZoneEditor";
import { useSettings, useWords } from "~/stores";
import { toNavigationTheme } from "~/theme";

import appBarOptions from "./appBarOptions";
import Tabs from "./Tabs";

const Stack = createStackNavigator();

const FIRST_RUN = { Onboarding };
const EVERY_DAY = {
  Tabs,
  PickPlace,
  ZoneEditor,
  AlarmEditor,
  CallMeNow,
  Vips,
  Reliability,
  ActivityLog,
  OfflineMaps,
  Privacy,
};

export default function AppStack() {
  const { t } = useWords();
  const theme = useTheme();
  const scenes = useSettings(({ onboardingDone }) =>
    onboardingDone ? EVERY_DAY : FIRST_RUN,
  );

  return (
    <NavigationContainer theme={toNavigationTheme(theme)}>
      <Stack.Navigator
        screenOptions={({ route }) => ({
          ...appBarOptions(theme),
          title: t(`titles.${route.name}`, {
            context: route.params?.id && "saved",
          }),
          headerShown: route.name !== "Tabs",
          headerBackAccessibilityLabel: t("common.back"),
          headerBackButtonDisplayMode: "minimal",
          cardStyle: { flex: 1 },
        })}
      >
        {Object.entries(scenes).map(([name, scene]) => (
          <Stack.Screen key={name} name={name} component={scene} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
