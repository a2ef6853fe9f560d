import { createContext, useContext } from "react";
import { FlatList } from "react-native";
import { usePageScrolling } from "#hooks/usePageScrolling";

const HeaderContext = createContext(null);
const FooterContext = createContext(null);

const Header = () => useContext(HeaderContext);
const Footer = () => useContext(FooterContext);

/** A FlatList that fills a page. Its `header` and `footer` can change, as they do at a key press, without redrawing it. */
export default function LongList({ header, footer, ...list }) {
  return (
    <HeaderContext value={header}>
      <FooterContext value={footer}>
        <FlatList
          strictMode
          {...usePageScrolling()}
          windowSize={3}
          ListHeaderComponent={Header}
          ListFooterComponent={Footer}
          {...list}
        />
      </FooterContext>
    </HeaderContext>
  );
}
