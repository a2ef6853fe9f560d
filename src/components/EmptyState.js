import { View } from "react-native";
import Card from "./Card";
import IconWell from "./IconWell";
import ThemedText from "./ThemedText";
import ToolIcon from "./ToolIcon";

/** Says what is missing; `children` are the buttons that supply it. */
export default function EmptyState({ icon, tone = "accent", title, message, children }) {
  return (
    <Card className="pt-7">
      <View className="items-center gap-2 pb-2">
        <IconWell tone={tone} size={64}>
          <ToolIcon name={icon} tone={tone} size={32} />
        </IconWell>
        <ThemedText variant="heading" role="heading" aria-level={2} className="pt-1 text-center text-lg">
          {title}
        </ThemedText>
        <ThemedText className="max-w-80 text-center text-muted">{message}</ThemedText>
      </View>
      {children}
    </Card>
  );
}
