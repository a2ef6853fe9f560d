import { View } from "react-native";
import Button from "./Button";

/** One button for each thing that doubtful text may have meant. `onTake` gets the offer. */
export default function Offers({ offers, onTake }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {offers.map((offer) => (
        <Button
          key={offer.title}
          variant="tinted"
          title={`Use ${offer.title}`}
          haptic="light"
          className="min-h-11 grow px-3"
          onPress={() => onTake(offer)}
        />
      ))}
    </View>
  );
}
