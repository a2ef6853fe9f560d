import CornerBadge from "#components/camera/CornerBadge";
import { trimmedText } from "#utils/numbers";

export default function NegativeBadges({ film, loupe, onChangeFilm }) {
  return (
    <>
      <CornerBadge
        name="Film"
        testID="film-label"
        title={film.mono ? "B&W" : "Colour"}
        subtitle={film.mono ? "Tap for colour" : "Tap for B&W"}
        onPress={onChangeFilm}
      />
      <CornerBadge
        end
        name="Zoom"
        testID="zoom-label"
        title={`${trimmedText(loupe.zoom, 1)}×`}
        subtitle={loupe.zoom === 1 ? "Tap to zoom" : "Loupe"}
        accessibilityHint="Moves to the next one"
        onPress={loupe.next}
      />
    </>
  );
}
