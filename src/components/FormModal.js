import { Fragment, useState } from "react";
import { View } from "react-native";
import { useTwoColumns } from "#hooks/useTwoColumns";
import Button from "./Button";
import ConfirmModal from "./ConfirmModal";
import DialogModal from "./DialogModal";
import Field from "./Field";
import SheetModal from "./SheetModal";

// Not yet wrong: 0 is on its way to 0.7.
const UNFINISHED = /^0?[.,]?$/;

function Form({ fields, submitTitle = "Save", onEdit, onSubmit, children }) {
  const twoColumns = useTwoColumns();
  const [typed, setTyped] = useState({});
  const [attempted, setAttempted] = useState(false);

  const readings = fields.map(({ name, read, initial, optional, half, below, conflict, ...props }) => {
    const text = typed[name] ?? initial ?? "";
    const { value, error, offers } = read(text);
    const missing = value === undefined && !optional ? `${props.label} is needed.` : undefined;
    return { name, text, value, half, below, conflict, props: { offers, ...props }, fault: error ?? missing, error };
  });
  const values = Object.fromEntries(readings.map(({ name, value }) => [name, value]));
  const entries = readings.map((entry) => ({
    ...entry,
    fault: entry.fault ?? entry.conflict?.(values),
    below: typeof entry.below === "function" ? entry.below(values) : entry.below,
  }));

  function type(name, text) {
    const next = { ...typed, [name]: text };
    setTyped(next);
    onEdit(fields.some((field) => field.name in next && next[field.name] !== (field.initial ?? "")));
  }

  function submit() {
    setAttempted(true);
    if (!entries.some(({ fault }) => fault)) onSubmit(values);
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {entries.map(({ name, text, half, below, props, fault, error }) => (
          <Fragment key={name}>
            <Field
              {...props}
              className={half && twoColumns ? "grow basis-2/5" : "w-full"}
              value={text}
              error={attempted ? fault : !UNFINISHED.test(text) && error}
              onChangeText={(next) => type(name, next)}
            />
            {below && <View className="w-full">{below}</View>}
          </Fragment>
        ))}
      </View>
      {children}
      <Button title={submitTitle} onPress={submit} />
    </>
  );
}

/**
 * A sheet of `fields`, open while mounted. A field is Field's props plus { name, read, initial, optional, half }, where
 * read(text) gives { value } or { error }. `onSubmit` gets the values by name once all are valid, and the sheet then
 * closes. `children` go above the button (`submitTitle`) and `footer` below it.
 *
 * A field may have a control `below` it, or `below(values)`, and a `conflict(values)` that says how it disagrees with
 * the others. `changed` says that something other than a field has been edited, so that closing asks first.
 *
 * `query(values)` may first ask about values that are valid but unlikely: it gives { title, message, answers }, where
 * each answer is a { title, values } to submit.
 */
export default function FormModal({ title, onSubmit, onClose, query, changed, footer, ...form }) {
  const [edited, setEdited] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const [question, setQuestion] = useState(null);

  function finish(values) {
    onClose();
    onSubmit(values);
  }

  function review(values) {
    const doubt = query?.(values);
    if (doubt) setQuestion(doubt);
    else finish(values);
  }

  return (
    <>
      <SheetModal title={title} onClose={edited || changed ? () => setLeaving(true) : onClose}>
        <Form {...form} onEdit={setEdited} onSubmit={review} />
        {footer}
      </SheetModal>
      {question && (
        <DialogModal
          title={question.title}
          message={question.message}
          cancelTitle="Keep editing"
          onClose={() => setQuestion(null)}
        >
          {question.answers.map((answer) => (
            <Button key={answer.title} variant="tinted" title={answer.title} onPress={() => finish(answer.values)} />
          ))}
        </DialogModal>
      )}
      {leaving && (
        <ConfirmModal
          title="Discard changes?"
          message="What you typed has not been saved."
          icon="create-outline"
          confirmTitle="Discard"
          cancelTitle="Keep editing"
          onConfirm={onClose}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  );
}
