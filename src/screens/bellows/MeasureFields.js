import Field from "#components/Field";
import LengthField from "#components/LengthField";
import ThemedText from "#components/ThemedText";
import { extensionHint, imageEntry, readAdded, readImage, readSubject } from "#photography/exposure/bellows";
import { readMagnification } from "#photography/exposure/inputs";
import { lengthInput, readExtension } from "#photography/gear/lengths";

// The four ways to give an extension. `error` is a fault of the figures together, and not of one field's text.

export function ExtensionField({ entry, lens, error, atInfinity, onEdit }) {
  const input = lengthInput(readExtension, entry, (extension) => onEdit({ extension }));
  return (
    <>
      <LengthField
        label="Bellows extension"
        input={input}
        error={error ?? input.error}
        hint={atInfinity ? "That is infinity focus. A tube of this length counts as added." : extensionHint(lens)}
      />
      {error && (
        <ThemedText variant="caption" className="-mt-2">
          For a tube or a true telephoto, give the added length.
        </ThemedText>
      )}
    </>
  );
}

export function AddedField({ entry, onEdit }) {
  return (
    <LengthField
      label="Added extension"
      input={lengthInput(readAdded, entry, (added) => onEdit({ added }))}
      hint="Tubes, plus how far you racked out from infinity."
    />
  );
}

export function MagnificationField({ entry, onEdit }) {
  const { error, offers } = readMagnification(entry);
  return (
    <Field
      label="Magnification"
      keypad="symbols"
      value={entry}
      error={error}
      offers={offers}
      hint="Image to subject: 1:2 or 0.5 is half life size."
      onChangeText={(magnification) => onEdit({ magnification })}
    />
  );
}

export function SubjectFields({ entry, image, gate, error, onEdit }) {
  const input = lengthInput(readSubject, entry, (subject) => onEdit({ subject }));
  // The film's own width is never stored, so that it follows the lens and its back.
  const onFilm = lengthInput(readImage, imageEntry(image, gate), ({ unit, text }) => onEdit({ image: { unit, text } }));
  return (
    <>
      <LengthField label="Subject width" input={input} error={error ?? input.error} />
      <LengthField
        label="Width on the film"
        input={onFilm}
        hint={image.text === undefined && `The long side of ${gate.shortName}. Or measure it on the ground glass.`}
      />
    </>
  );
}
