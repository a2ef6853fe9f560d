import { ScrollView } from "react-native";

/** One line of chips inside a Card. When they do not fit, they scroll to the card's edges. */
export default function ChipRow({ label, role = "radiogroup", children }) {
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="grow gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}
