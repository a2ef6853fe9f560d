import ThemedText from "./ThemedText";

export default function SectionHeading({ title }) {
  return title ? (
    <ThemedText variant="caption" role="heading" aria-level={2} className="pb-1 pt-4 font-bold text-accent">
      {title}
    </ThemedText>
  ) : null;
}
