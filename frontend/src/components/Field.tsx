import { useId, useState, type ReactNode } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { GlyphButton } from "./ActionButton";
import { Column, Row } from "./Box";
import { TextBox, type TextBoxProps } from "./TextBox";
import { Words } from "./Words";

export function FieldMessage({ id, message }: { id?: string; message?: string }): ReactNode {
  useAnnouncement(message);
  return message ? (
    <Words id={id} role="alert" size={12} weight="medium" ink="danger">
      {message}
    </Words>
  ) : null;
}

interface FieldProps<Values extends FieldValues, Parsed> extends Omit<TextBoxProps, "ref"> {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
  /** Beside the label, such as "Optional". */
  hint?: string;
  /** Once there is text, the hint gives way to a count against this limit. */
  countTo?: number;
}

/** A form's input, with its label above and its error below. */
export function Field<Values extends FieldValues, Parsed>({
  control,
  name,
  hint,
  countTo,
  ...box
}: FieldProps<Values, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const messageId = useId();
  const text = String(value ?? "");
  const aside = countTo && text ? `${[...text.trim()].length} / ${countTo}` : hint;
  return (
    <Column gap="xs">
      <Row spread wrap gap="xs" aria-hidden>
        <Words weight="medium">{box.label}</Words>
        <Words size={12} ink="quiet">
          {aside}
        </Words>
      </Row>
      <TextBox
        {...box}
        ref={ref}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        accessibilityHint={fieldState.error?.message ?? hint}
        aria-describedby={fieldState.invalid ? messageId : undefined}
      />
      <FieldMessage id={messageId} message={fieldState.error?.message} />
    </Column>
  );
}

export function EmailField<Values extends FieldValues, Parsed>(
  field: Omit<FieldProps<Values, Parsed>, "label">
): ReactNode {
  return (
    <Field
      {...field}
      label="Email"
      icon="mail-outline"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function SecretField<Values extends FieldValues, Parsed>(
  field: FieldProps<Values, Parsed> & { autoComplete: "current-password" | "new-password" }
): ReactNode {
  const [isShown, setShown] = useState(false);
  return (
    <Field
      {...field}
      icon="lock-closed-outline"
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <GlyphButton
          label={`${isShown ? "Hide" : "Show"} ${field.label.toLowerCase()}`}
          icon={isShown ? "eye-off-outline" : "eye-outline"}
          ink="quiet"
          onPress={() => setShown(!isShown)}
        />
      }
    />
  );
}

/** Props that make the keyboard's action key move on to another field, and keep the keyboard open. */
export function thenFocus(
  focusNext: () => void
): Pick<TextBoxProps, "enterKeyHint" | "submitBehavior" | "onSubmitEditing"> {
  return { enterKeyHint: "next", submitBehavior: "submit", onSubmitEditing: focusNext };
}
