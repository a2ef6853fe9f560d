import { createContext, memo, useContext, useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import GlyphIcon from "#components/GlyphIcon";
import IconButton from "#components/IconButton";
import IconWell from "#components/IconWell";
import ListPage from "#components/ListPage";
import ListRow from "#components/ListRow";
import ToolIcon from "#components/ToolIcon";
import { useSaved } from "#hooks/useSaved";
import { mixText } from "#photography/darkroom/words";
import RecipeModal from "./RecipeModal";
import RecipePickerModal from "./RecipePickerModal";
import RecipesHeading from "./RecipesHeading";

const ChosenIdContext = createContext(undefined);

const RecipeRow = memo(function RecipeRow({ place, chosen, onRecall, onEdit }) {
  const recipe = useSaved((state) => state.recipes[place]);
  return (
    <ListRow
      title={recipe.name}
      subtitle={mixText(recipe.lastVolumeMl, recipe)}
      leading={
        <IconWell tone={chosen ? "accent" : "green"} size={44}>
          {chosen ? <GlyphIcon name="checkmark" tone="accent" size={24} /> : <ToolIcon name="developer" tone="green" />}
        </IconWell>
      }
      icon={null}
      accessibilityState={{ selected: chosen }}
      haptic="light"
      onPress={() => onRecall(recipe)}
    >
      <IconButton icon="create-outline" tone="accent" label={`Edit ${recipe.name}`} onPress={() => onEdit(recipe)} />
    </ListRow>
  );
});

const MarkedRow = ({ id, ...row }) => <RecipeRow {...row} chosen={id === useContext(ChosenIdContext)} />;

/** The page: `header`, then the recipes, newest first. */
function RecipeList({ header, chosenId, onRecall }) {
  const ids = useSaved(useShallow((state) => state.recipes.map(({ id }) => id)));
  const [editing, setEditing] = useState(null);
  const [searching, setSearching] = useState(false);
  // Each row watches its own recipe and the choice, so the list is redrawn only when a recipe comes or goes.
  const page = useMemo(
    () => (
      <ListPage
        header={
          <>
            {header}
            <RecipesHeading count={ids.length} onSearch={() => setSearching(true)} />
          </>
        }
        items={ids.map((id, place) => ({ id, place })).reverse()}
        renderRow={(item) => <MarkedRow {...item} onRecall={onRecall} onEdit={setEditing} />}
      />
    ),
    [header, ids, onRecall],
  );
  return (
    <ChosenIdContext value={chosenId}>
      {page}
      {editing && <RecipeModal recipe={editing} onClose={() => setEditing(null)} />}
      {searching && <RecipePickerModal chosenId={chosenId} onRecall={onRecall} onClose={() => setSearching(false)} />}
    </ChosenIdContext>
  );
}

export default memo(RecipeList);
