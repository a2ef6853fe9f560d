export const TOOLS = [
  {
    route: "Viewfinder",
    title: "Viewfinder",
    subtitle: "Pick a lens for the scene",
    icon: "viewfinder",
    tone: "indigo",
  },
  { route: "Bellows", title: "Bellows Extension", subtitle: "Light lost up close", icon: "bellows", tone: "amber" },
  { route: "Reciprocity", title: "Reciprocity", subtitle: "Correct long exposures", icon: "reciprocity", tone: "red" },
  { route: "Developer", title: "Developer", subtitle: "Mix to any volume", icon: "developer", tone: "green" },
  { route: "Time", title: "Time Calculator", subtitle: "Sums and N adjust", icon: "time", tone: "teal" },
  { route: "Negative", title: "Negative Camera", subtitle: "See film as a positive", icon: "negative", tone: "pink" },
];
