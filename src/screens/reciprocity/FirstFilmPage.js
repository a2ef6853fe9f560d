import { useState } from "react";
import { View } from "react-native";
import Button from "#components/Button";
import Card from "#components/Card";
import Chip from "#components/Chip";
import EmptyState from "#components/EmptyState";
import ScrollPage from "#components/ScrollPage";
import ThemedText from "#components/ThemedText";
import { FILMS } from "#photography/exposure/films";
import { spelledTime } from "#utils/timeText";
import FilmProfileModal from "./FilmProfileModal";
import { useAddFilm } from "./useAddFilm";

const MAKERS = [...new Set(FILMS.map(({ maker }) => maker))];

/** Asks for the first profile. `waitingS` is a time that is ready to be corrected. */
export default function FirstFilmPage({ waitingS, onAdded }) {
  const add = useAddFilm(onAdded);
  const [entering, setEntering] = useState(false);
  return (
    <ScrollPage>
      <EmptyState
        of="filmProfiles"
        icon="reciprocity"
        tone="red"
        title="Create a film profile"
        message={`Each film slows in its own way. Tap yours below to correct ${waitingS ? `your ${spelledTime(waitingS)}` : "long exposures"}.`}
      >
        <Button variant="tinted" icon="create-outline" title="Enter my own" onPress={() => setEntering(true)} />
      </EmptyState>
      <Card title="Start from published figures">
        {MAKERS.map((maker) => (
          <View key={maker} className="gap-1.5">
            <ThemedText variant="caption" role="heading" aria-level={3}>
              {maker}
            </ThemedText>
            <View className="flex-row flex-wrap gap-1.5">
              {FILMS.filter((film) => film.maker === maker).map((film) => (
                <Chip
                  key={film.name}
                  role="button"
                  title={film.name}
                  className="min-w-24 max-w-full px-2.5"
                  onPress={() => add(film)}
                />
              ))}
            </View>
          </View>
        ))}
      </Card>
      {entering && <FilmProfileModal onAdded={onAdded} onClose={() => setEntering(false)} />}
    </ScrollPage>
  );
}
