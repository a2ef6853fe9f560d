import { FlatList } from "react-native";
import CardSlice from "#components/CardSlice";
import LensRow from "#components/LensRow";
import { useCardWidth } from "#hooks/useCardWidth";
import { usePageScrolling } from "#hooks/usePageScrolling";
import { equivalentRange } from "#photography/optics/conversion";
import { scaleFor } from "#photography/optics/scaleLayout";
import BackChoice from "#screens/conversion/BackChoice";
import { useMeasure } from "#screens/conversion/useMeasure";
import ViewfinderButton from "#screens/conversion/ViewfinderButton";
import { seriesTone } from "#theme/tokens";
import ChartAxis from "./ChartAxis";
import ChartHeading from "./ChartHeading";
import ChartTrack from "./ChartTrack";
import SetHeading from "./SetHeading";

// A long chart repeats its axis, so that one is always in view.
const TRACKS_PER_AXIS = 4;

const FLUSH = { ruled: false, className: "py-0" };

const UNDER_HEADING = { ruled: false, className: "pb-3 pt-0.5" };

const asCard = (rows) =>
  rows.map((row, index) => ({ ...row, slice: { ...row.slice, first: index === 0, last: index === rows.length - 1 } }));

function chartRows(sets, measure, width) {
  const { basis } = measure;
  const scale = scaleFor(
    sets.flatMap(({ lenses, gate }) => lenses.flatMap((lens) => equivalentRange(lens, gate, basis))),
    width,
  );
  return asCard([
    { key: "chart", Row: ChartHeading, props: { sets, measure } },
    ...sets.flatMap((set, index) => [
      { key: `track ${set.id}`, Row: ChartTrack, props: { set, basis, scale }, slice: FLUSH },
      ...(index === sets.length - 1 || (index + 1) % TRACKS_PER_AXIS === 0
        ? [{ key: `axis ${set.id}`, Row: ChartAxis, props: { scale }, slice: FLUSH }]
        : []),
    ]),
  ]);
}

function ComparedLens({ lens, gate, onConvert, ...row }) {
  return (
    <LensRow
      lens={lens}
      gate={gate}
      accessibilityHint="Converts this lens"
      onPress={gate ? () => onConvert(gate, lens) : undefined}
      {...row}
    />
  );
}

function setRows(set, basis, onConvert) {
  const { id, name, gate, gates, tone, lenses } = set;
  const viewfinder = {
    params: gate && { set: id },
    label: `See it in the viewfinder: ${name}`,
    className: "mb-0.5 min-h-11",
  };
  return asCard([
    { key: `set ${id}`, Row: SetHeading, props: { set } },
    ...(gates.length > 1 ? [{ key: `backs ${id}`, Row: BackChoice, props: { set }, slice: UNDER_HEADING }] : []),
    ...lenses.map((lens) => ({
      key: `lens ${lens.id}`,
      Row: ComparedLens,
      props: { lens, gate, basis, tone, onConvert },
    })),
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

function allRows(sets, measure, width, onConvert) {
  const filled = sets.map((set, index) => ({ ...set, tone: seriesTone(index) })).filter(({ lenses }) => lenses.length);
  const charted = filled.filter(({ gate }) => gate);
  return [...chartRows(charted, measure, width), ...filled.flatMap((set) => setRows(set, measure.basis, onConvert))];
}

/** The chart and every set's lenses as one virtualised list, so that a thousand lenses open as fast as ten. */
export default function CompareList({ sets, address, onConvert }) {
  const width = useCardWidth();
  const measure = useMeasure(address);
  const rows = allRows(sets, measure, width, onConvert);
  return (
    <FlatList
      strictMode
      {...usePageScrolling()}
      testID="compare-list"
      data={rows}
      initialNumToRender={12}
      windowSize={5}
      renderItem={({ item }) => <Slice row={item} />}
    />
  );
}
