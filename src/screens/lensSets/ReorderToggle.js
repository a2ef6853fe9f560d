import HeaderButton from "#components/HeaderButton";

export default function ReorderToggle({ active, onChange }) {
  return <HeaderButton title={active ? "Done" : "Reorder"} onPress={() => onChange(!active)} />;
}
