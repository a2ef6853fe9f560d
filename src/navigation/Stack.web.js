import { createNavigatorFactory, StackRouter, useNavigationBuilder } from "@react-navigation/native";
import { View } from "react-native";

// In a browser, native-stack does no more than this, but also loads headers that the app never shows.
function TopScreen(props) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    <View className="flex-1">
      {state.routes.map(({ key }, index) => (
        <View
          key={key}
          aria-hidden={index !== state.index}
          className="absolute inset-0 bg-page"
          style={[descriptors[key].options.contentStyle, index !== state.index && { display: "none" }]}
        >
          {descriptors[key].render()}
        </View>
      ))}
    </View>,
  );
}

export const Stack = createNavigatorFactory(TopScreen)();
