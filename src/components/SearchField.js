import { useRef } from "react";
import { TextInput, View } from "react-native";
import { joinClasses } from "#utils/joinClasses";
import GlyphIcon from "./GlyphIcon";
import IconButton from "./IconButton";

export default function SearchField({ value, onChangeText, placeholder = "Search", className, ...input }) {
  const textInput = useRef(null);

  function clear() {
    onChangeText("");
    textInput.current.focus();
  }

  return (
    <View className={joinClasses("mx-4 mb-1 flex-row items-center gap-2 rounded-field bg-well pl-3", className)}>
      <GlyphIcon name="search" tone="muted" size={18} />
      <TextInput
        ref={textInput}
        aria-label="Search"
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={100}
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1 text-[16px] font-medium text-ink placeholder:text-muted web:outline-none web:placeholder-shown:text-ink"
        {...input}
      />
      {value ? <IconButton icon="close-circle" tone="muted" label="Clear" onPress={clear} /> : null}
    </View>
  );
}
