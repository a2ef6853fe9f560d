import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import PageColumn from "#components/PageColumn";
import { useCameraKit } from "#hooks/useCaptureQueue";
import { useToastFloor } from "#hooks/useToastFloor";
import DockIcon from "./DockIcon";
import UnsharedPhotos from "./UnsharedPhotos";

/** Within reach of a thumb: anything `above`, a row of DockButtons, then Back, the `shutter` and one more `action`. */
export default function CameraDock({ turns, above, shutter, action, children }) {
  const navigation = useNavigation();
  const keepToastsAbove = useToastFloor();
  const kit = useCameraKit();
  return (
    <PageColumn className="gap-3 py-3" style={{ maxWidth: 480 }} onLayout={keepToastsAbove}>
      {kit && <UnsharedPhotos />}
      {above}
      {children ? <View className="flex-row gap-2">{children}</View> : null}
      <View className="h-20 flex-row items-center justify-around">
        <DockIcon icon="chevron-back" label="Back" turns={turns} onPress={navigation.goBack} />
        <View className="w-20">{shutter}</View>
        <View className="w-14">{action}</View>
      </View>
    </PageColumn>
  );
}
