import { memo, useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import GlyphIcon from "../../components/GlyphIcon";
import IconButton from "../../components/IconButton";
import IconWell from "../../components/IconWell";
import ListPage from "../../components/ListPage";
import ListRow from "../../components/ListRow";
import ToolIcon from "../../components/ToolIcon";
import { useSaved } from "../../hooks/useSaved";
import { mixText } from "../../utils/darkroomText";
import RecipeModal from "./RecipeModal";
import RecipesHeading from "./RecipesHeading";

const RecipeRow = memo(function RecipeRow({ id, chosen, onRecall, onEdit }) {
  const recipe = useSaved((state) => state.recipes.find((each) => each.id === id));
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

/** The page: `header`, then the recipes, newest first. Each row watches its own recipe, whose volume follows typing. */
function RecipeList({ header, chosenId, onRecall }) {
  const ids = useSaved(useShallow((state) => state.recipes.map(({ id }) => id)));
  const items = useMemo(() => ids.map((id) => ({ id })).reverse(), [ids]);
  const [editing, setEditing] = useState(null);
  return (
    <>
      <ListPage
        header={
          <>
            {header}
            <RecipesHeading count={ids.length} chosenId={chosenId} onRecall={onRecall} />
          </>
        }
        items={items}
        renderRow={({ id }) => <RecipeRow id={id} chosen={id === chosenId} onRecall={onRecall} onEdit={setEditing} />}
      />
      {editing && <RecipeModal recipe={editing} onClose={() => setEditing(null)} />}
    </>
  );
}

export default memo(RecipeList);
