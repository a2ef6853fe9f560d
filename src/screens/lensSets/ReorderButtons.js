import IconButton from "#components/IconButton";

/** Arrows rather than a drag: they work in gloves and with a screen reader. */
export default function ReorderButtons({ name, index, count, onMove }) {
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={`Move ${name} up`}
        haptic="light"
        className="bg-well"
        disabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${name} down`}
        haptic="light"
        className="bg-well"
        disabled={index === count - 1}
        onPress={() => onMove(1)}
      />
    </>
  );
}
