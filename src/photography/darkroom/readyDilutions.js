const twoPart = (partA, partB, water, label) => ({ partA, partB, water, label });
const onePlus = (water, label) => twoPart(1, null, water, label);

// docs/tools/developer.md says where the figures come from.
const DEVELOPERS = {
  "Pyrocat-HD": [twoPart(1, 1, 100, "Standard"), twoPart(2, 2, 100, "Strong"), twoPart(1, 1, 150, "Minimal agitation")],
  PMK: [twoPart(1, 2, 100, "Standard")],
  "510-Pyro": [onePlus(100, "Standard"), onePlus(200), onePlus(300), onePlus(500)],
  Rodinal: [onePlus(25), onePlus(50), onePlus(100)],
  "HC-110": [
    onePlus(15, "Dilution A"),
    onePlus(31, "Dilution B"),
    onePlus(19, "Dilution C"),
    onePlus(39, "Dilution D"),
    onePlus(47, "Dilution E"),
    onePlus(79, "Dilution F"),
    onePlus(119, "Dilution G"),
    onePlus(63, "Dilution H"),
    onePlus(150, "Dilution J"),
  ],
  "HC-110 stock solution": [onePlus(3, "Dilution A"), onePlus(7, "Dilution B")],
  "Ilfotec HC": [onePlus(15), onePlus(31), onePlus(47)],
  "Ilfotec DD-X": [onePlus(4)],
  "Ilfosol 3": [onePlus(9), onePlus(14)],
  "Ilfotec LC29": [onePlus(9), onePlus(19), onePlus(29)],
  "D-76": [onePlus(1)],
  "ID-11": [onePlus(1), onePlus(3)],
  Xtol: [onePlus(1)],
  "T-Max Developer": [onePlus(4)],
};

export const DILUTIONS = Object.entries(DEVELOPERS).flatMap(([developer, dilutions]) =>
  dilutions.map((dilution) => ({ id: `${developer} ${dilution.partA}+${dilution.water}`, developer, ...dilution })),
);
