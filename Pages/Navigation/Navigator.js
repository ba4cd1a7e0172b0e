import { dateIdOf } from "@fornovia/domain/celebrations/reminders.js";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useEffect } from "react";
import { Platform } from "react-native";
import { useServices } from "../../context/AppContext.js";
import { useTheme } from "../../context/ThemeContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { HomeScreen } from "../Home/HomeScreen.js";
import { LazyScreen } from "./LazyScreen.js";
import { Scene } from "./Scene.js";
import { TabBar } from "./TabBar.js";
import { STACK, TABS } from "./routes.js";
import { useLinks } from "./useLinks";

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();

const STACK_OPTIONS = {
  headerShown: false,
  // Without this flex, a screen can't scroll in a browser.
  cardStyle: { flex: 1 },
  // There a detached screen has no size, and a list on it would then draw all of its rows.
  detachPreviousScreen: Platform.OS !== "web",
};

const inScene = ({ children }) => <Scene>{children}</Scene>;

function Tabs({ navigation }) {
  const { notifier } = useServices();
  const isRail = useIsWide();

  useEffect(() => {
    if (notifier.canSchedule) {
      return notifier.onOpen((id) => navigation.navigate("Celebrations", { dateId: dateIdOf(id) }));
    }
  }, [navigation, notifier]);

  return (
    <Tab.Navigator
      initialRouteName="Home"
      backBehavior="fullHistory"
      tabBar={(props) => <TabBar isRail={isRail} {...props} />}
      screenLayout={inScene}
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? "left" : "bottom" }}
    >
      {Object.keys(TABS).map((name) => (
        <Tab.Screen key={name} name={name} component={name === "Home" ? HomeScreen : LazyScreen} />
      ))}
    </Tab.Navigator>
  );
}

export function Navigator() {
  const { color, isDark } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: color.background },
  };

  return (
    <NavigationContainer {...useLinks()} theme={theme}>
      <Stack.Navigator screenLayout={inScene} screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.keys(STACK).map((name) => (
          <Stack.Screen key={name} name={name} component={LazyScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
