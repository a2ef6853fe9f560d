import { View } from "react-native";
import { useStorageTrouble } from "#hooks/useSaved";
import Card from "./Card";
import IconWell from "./IconWell";
import ThemedText from "./ThemedText";
import ToolIcon from "./ToolIcon";

/**
 * Says what is missing; `children` are the buttons that supply it. `of` is the stored key that is empty: while that
 * cannot be read, it says so instead.
 */
export default function EmptyState({ of, icon, tone = "accent", children, ...words }) {
  const trouble = useStorageTrouble(of);
  const { title, message } = (of && trouble) ?? words;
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
