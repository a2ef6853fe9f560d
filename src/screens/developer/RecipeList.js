import { useDeferredValue, useState } from "react";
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
import { useMixEdits } from "./useMix";

function RecipeRow({ recipe, chosen, onRecall, onEdit }) {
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
}

/** The page: its `children`, its `options`, then the recipes, newest first. The `drawing` gives way to any recipes. */
export default function RecipeList({ chosenId, options, drawing, children }) {
  const { fillFrom } = useMixEdits();
  const recipes = useSaved((state) => state.recipes);
  const [editing, setEditing] = useState(null);
  const [searching, setSearching] = useState(false);
  // The first frame has only the answer and the inputs. What lies under them follows.
  const whole = useDeferredValue(true, false);
  const shown = whole ? [...recipes].reverse() : [];
  return (
    <>
      <ListPage
        header={
          <>
            {children}
            {whole && !recipes.length && drawing}
            {whole && options}
            <RecipesHeading count={shown.length} onSearch={() => setSearching(true)} />
          </>
        }
        items={shown}
        footer={shown.length > 0 && drawing}
        renderRow={(recipe) => (
          <RecipeRow recipe={recipe} chosen={recipe.id === chosenId} onRecall={fillFrom} onEdit={setEditing} />
        )}
      />
      {editing && <RecipeModal recipe={editing} onClose={() => setEditing(null)} />}
      {searching && <RecipePickerModal chosenId={chosenId} onRecall={fillFrom} onClose={() => setSearching(false)} />}
    </>
  );
}
