import { FlatList } from "react-native";
import CardSlice from "#components/CardSlice";
import LensRow from "#components/LensRow";
import { useCardWidth } from "#hooks/useCardWidth";
import { usePageScrolling } from "#hooks/usePageScrolling";
import { equivalentRange } from "#photography/optics/conversion";
import { scaleFor } from "#photography/optics/scaleLayout";
import ViewfinderButton from "#screens/conversion/ViewfinderButton";
import { seriesTone } from "#theme/tokens";
import ChartAxis from "./ChartAxis";
import ChartHeading from "./ChartHeading";
import ChartTrack from "./ChartTrack";
import SetHeading from "./SetHeading";

// A long chart repeats its axis, so that one is always in view.
const TRACKS_PER_AXIS = 4;

const FLUSH = { ruled: false, className: "py-0" };

const asCard = (rows) =>
  rows.map((row, index) => ({ ...row, slice: { ...row.slice, first: index === 0, last: index === rows.length - 1 } }));

function chartRows(sets, basis, onBasis, width) {
  const scale = scaleFor(
    sets.flatMap(({ lenses, gate }) => lenses.flatMap((lens) => equivalentRange(lens, gate, basis))),
    width,
  );
  return asCard([
    { key: "chart", Row: ChartHeading, props: { basis, onBasis } },
    ...sets.flatMap((set, index) => [
      { key: `track ${set.id}`, Row: ChartTrack, props: { set, basis, scale }, slice: FLUSH },
      ...(index === sets.length - 1 || (index + 1) % TRACKS_PER_AXIS === 0
        ? [{ key: `axis ${set.id}`, Row: ChartAxis, props: { scale }, slice: FLUSH }]
        : []),
    ]),
  ]);
}

function setRows(set, basis) {
  const { id, name, gate, tone, lenses } = set;
  const viewfinder = {
    params: gate && { set: id },
    label: `See it in the viewfinder: ${name}`,
    className: "mb-0.5 min-h-11",
  };
  return asCard([
    { key: `set ${id}`, Row: SetHeading, props: { set } },
    ...lenses.map((lens) => ({ key: `lens ${lens.id}`, Row: LensRow, props: { lens, gate, basis, tone } })),
    { key: `viewfinder ${id}`, Row: ViewfinderButton, props: viewfinder, slice: { ruled: false } },
  ]);
}

function Slice({ row: { Row, props, slice } }) {
  return (
    <CardSlice {...slice}>
      <Row {...props} />
    </CardSlice>
  );
}

/** The chart and every set's lenses as one virtualised list, so that a thousand lenses open as fast as ten. */
export default function CompareList({ sets, basis, onBasis }) {
  const width = useCardWidth();

  const filled = sets.map((set, index) => ({ ...set, tone: seriesTone(index) })).filter(({ lenses }) => lenses.length);
  const rows = [
    ...chartRows(
      filled.filter(({ gate }) => gate),
      basis,
      onBasis,
      width,
    ),
    ...filled.flatMap((set) => setRows(set, basis)),
  ];
  return (
    <FlatList
      {...usePageScrolling()}
      testID="compare-list"
      data={rows}
      initialNumToRender={14}
      windowSize={5}
      renderItem={({ item }) => <Slice row={item} />}
    />
  );
}
