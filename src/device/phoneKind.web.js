// Browsers do not tell the model. The screen's size is the nearest thing that survives their updates.
export const phoneKind = `browser ${[screen.width, screen.height].sort((a, b) => a - b).join("×")}`;
