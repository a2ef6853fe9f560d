// All that the first answer can do without. It is one file because, in a web build, a module that two lazy chunks
// share moves into start-up.
export { default as CompareView } from "./compare/CompareView";
export { default as CatalogueLensRow } from "./convert/CatalogueLensRow";
export { default as LensDetails } from "./convert/LensDetails";
export { default as FormulasModal } from "./FormulasModal";
export { default as MatchView } from "./match/MatchView";
