import { useNavigation } from "@react-navigation/native";
import Button from "#components/Button";
import EmptyState from "#components/EmptyState";
import ScrollPage from "#components/ScrollPage";
import { useLensSets } from "#hooks/useLensSets";
import CompareList from "./CompareList";

export default function CompareView({ address, onMode, onConvert }) {
  const navigation = useNavigation();
  const sets = useLensSets();
  if (sets.some(({ lenses }) => lenses.length))
    return <CompareList sets={sets} address={address} onConvert={onConvert} />;
  return (
    <ScrollPage>
      <EmptyState
        icon="lenses"
        title="No lenses to compare yet"
        message="Add the lenses that you own, and see them all on one 35 mm scale."
      >
        <Button icon="add" title="Add lenses" onPress={() => navigation.navigate("LensSets")} />
        <Button variant="tinted" title="Match my 35 mm favourites" onPress={() => onMode("match")} />
      </EmptyState>
    </ScrollPage>
  );
}
