import { View } from "react-native";
import { useStorageTrouble } from "#hooks/useSaved";
import Notice from "./Notice";

/** Stays for as long as any saved data is out of reach. */
export default function StorageNotice() {
  const trouble = useStorageTrouble();
  if (!trouble) return null;
  return (
    <View className="w-full">
      <Notice tone="warning" title={trouble.title}>
        {trouble.message}
      </Notice>
    </View>
  );
}
