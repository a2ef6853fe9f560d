import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import FaultBoundary from "#components/FaultBoundary";
import ToastStack from "#components/ToastStack";
import { usePalette } from "#hooks/usePalette";
import { useReducedMotion } from "#hooks/useReducedMotion";
import { PALETTES } from "#theme/tokens";
import AboveTimerBar from "./AboveTimerBar";
import DrawnLater from "./DrawnLater";
import FaultPage from "./FaultPage";
import { LINKING, ROUTES } from "./routes";
import { Stack } from "./Stack";

// Keyed by its parameters, a screen reads them once, as initial state, and starts afresh when a new address arrives.
const guardedScreen = ({ route, navigation, children }) => (
  <FaultBoundary key={JSON.stringify(route.params)} fallback={<FaultPage navigation={navigation} />}>
    <DrawnLater urgent={navigation.isFocused()}>{children}</DrawnLater>
  </FaultBoundary>
);

function stackWithFoot({ state, descriptors, navigation, children }) {
  const { key, name } = state.routes[state.index];
  return (
    <AboveTimerBar
      onTimerScreen={name === "Timer"}
      ground={descriptors[key].options.contentStyle}
      onOpen={() => navigation.navigate("Timer")}
    >
      {children}
      <ToastStack />
    </AboveTimerBar>
  );
}

export default function ToolStack() {
  const palette = usePalette();
  const reducedMotion = useReducedMotion();
  const base = palette === PALETTES.dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      direction="ltr"
      linking={LINKING}
      theme={{ ...base, colors: { ...base.colors, background: palette.page } }}
    >
      <Stack.Navigator
        layout={stackWithFoot}
        screenLayout={guardedScreen}
        screenOptions={{ headerShown: false, animation: reducedMotion ? "none" : "default" }}
      >
        {ROUTES.map(({ name, title, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title, ...options }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
