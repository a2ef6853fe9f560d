import { useNavigation } from "@react-navigation/native";
import Button from "#components/Button";

export default function ViewfinderButton({ params, ...button }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="tinted"
      icon="scan-outline"
      title="See it in the viewfinder"
      disabled={!params}
      onPress={() => navigation.navigate("Viewfinder", params)}
      {...button}
    />
  );
}
