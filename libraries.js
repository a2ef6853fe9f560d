// What every screen is drawn with. A browser runs this while it is still compiling the app.
import "expo";
import { View } from "react-native";

// nativewind loads its components with the first element.
export default <View />;
