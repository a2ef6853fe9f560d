// One import() for all three: on web, code that two lazy chunks share is moved into start-up.
export { default as Bellows } from "#screens/bellows/BellowsScreen";
export { default as FilmProfiles } from "#screens/reciprocity/FilmProfilesScreen";
export { default as Reciprocity } from "#screens/reciprocity/ReciprocityScreen";
