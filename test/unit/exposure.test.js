import * as v from "valibot";
import { exposureFacts, shownSeconds, workOut } from "#photography/exposure/exposure";
import { publishedFilm } from "#photography/exposure/films";
import { EXPOSURE_FIELDS } from "#photography/exposure/records";
import { gateOf } from "#photography/gear/gates";

const gate = gateOf({ formatId: "4x5" });
const worked = (fields, context) => workOut(v.parse(v.object(EXPOSURE_FIELDS), fields), { gate, ...context });

test("the facts of a filtered close-up are plain words and numbers", () => {
  const exposure = {
    time: "1/2",
    filterIds: ["yellow"],
    filter: "2.5",
    focal: { unit: "mm", mm: 150 },
    extension: { unit: "mm", text: "300" },
  };
  const context = { lens: { focalMm: 150, label: "Sironar", gate }, film: publishedFilm("tri-x-320") };
  expect(exposureFacts(worked(exposure, context))).toEqual({
    filmName: "Tri-X 320",
    lensName: "150 mm Sironar",
    meteredS: 0.5,
    correctedS: 50,
    filterNames: ["Yellow", "×2.5"],
    filterFactor: 5,
    bellowsFactor: 4,
    developmentChange: "Develop 20% less",
  });
});

test("an empty exposure knows nothing", () => expect(exposureFacts(worked({}))).toEqual({ filterNames: [] }));

test.each([
  ["a filter that has gone", { filterIds: ["gone"] }, {}],
  ["a filter that cannot be read", { filter: "ND" }, {}],
  ["an extension with no lens", { extension: { unit: "mm", text: "200" } }, {}],
  ["a film that is not chosen yet", { filter: "2" }, { film: null }],
  ["more than ten hours of light", { filter: "10000" }, {}],
])("there is no time with %s", (_, fields, context) => {
  expect(worked({ time: "4", ...fields }, { film: publishedFilm("acros-ii"), ...context }).correctedS).toBeUndefined();
});

test("the timer gets a time as its card rounds it", () => {
  expect([2.25, 14.444, 59.97, 202.5, 0.0225, 4e5].map(shownSeconds)).toEqual([2.25, 14.4, 60, 203, 0.0225, undefined]);
});
