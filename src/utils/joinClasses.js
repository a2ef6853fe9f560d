import { clsx } from "clsx";
import { createTailwindMerge, getDefaultConfig } from "tailwind-merge";

// The kinds of class that the app uses. Indexing all three hundred would delay the first screen.
const GROUPS = `
  display position inset top right bottom left overflow w min-w max-w h min-h max-h
  flex flex-direction flex-wrap grow shrink basis gap gap-x gap-y justify-content align-content align-items align-self
  m mx my mt mr mb ml p px py pt pr pb pl
  font-size font-weight leading text-alignment text-color select outline-style bg-color opacity
  rounded rounded-t rounded-r rounded-b border-w border-w-x border-w-t border-w-b border-style border-color
`.match(/\S+/g);

const merge = createTailwindMerge(getDefaultConfig, (config) => ({
  ...config,
  classGroups: Object.fromEntries(GROUPS.map((group) => [group, config.classGroups[group]])),
}));

export const joinClasses = (...classes) => merge(clsx(classes));
