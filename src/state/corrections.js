import * as v from "valibot";
import { sameData } from "#utils/changes";

function corrected(record, figures, schema) {
  const due = Object.entries(figures ?? {}).filter(
    ([name, figure]) => !record.edited?.includes(name) && !sameData(record[name], figure),
  );
  const next = { ...record, ...Object.fromEntries(due) };
  // A correction may not suit a figure that the user has edited.
  return due.length && v.is(schema, next) ? next : record;
}

/** The change that gives saved copies their catalogue's figures. It loads only the catalogues that `state` copies from. */
export async function catalogueCorrections(collections, state) {
  const copied = Object.entries(collections).filter(
    ([key, { catalogue }]) => catalogue && state[key].some(({ catalogueId }) => catalogueId),
  );
  const catalogues = await Promise.all(copied.map(([, { catalogue }]) => catalogue()));
  return (current) =>
    Object.fromEntries(
      copied.flatMap(([key, { record: schema }], index) => {
        const records = current[key].map((copy) => corrected(copy, catalogues[index].get(copy.catalogueId), schema));
        return records.some((record, at) => record !== current[key][at]) ? [[key, records]] : [];
      }),
    );
}
