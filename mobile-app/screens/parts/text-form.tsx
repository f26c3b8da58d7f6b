import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useRef, useState } from "react";
import { Keyboard, type TextInput } from "react-native";
import type { z } from "zod";
import type { FieldSpec } from "@/components/forms/fields";
import { FormInput } from "@/components/forms/form-input";
import { SubmitButton } from "@/components/forms/submit-button";
import type { Problem, Tone } from "@/design-system";
import { differences, pick } from "@/domain/edits";
import { failureCodeOf, type RequestError } from "@/domain/request-error";
import type { CopyKey } from "@/i18n/copy";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useFollowSaved } from "../hooks/use-follow-saved";
import { useLeaveGuard } from "../hooks/use-leave-guard";

type WordsByFailure = Partial<Record<RequestError["code"], CopyKey>>;

type Props<Values, Result> = {
  schema: z.ZodType<Values>;
  fields: Record<keyof Values & string, FieldSpec>;
  /** What is stored now. Fields that the user has left alone follow it. */
  stored?: Partial<Record<string, string | null>>;
  submit: { label: string; tone?: Tone };
  /** This form's own words for some of the server's refusals. */
  refusals?: WordsByFailure;
  /** What else the user can do about some of them. */
  advice?: WordsByFailure;
  /** `edits` holds only the values that the user has changed. */
  onSubmit(values: Values, edits: Partial<Values>): Promise<Result>;
  onDone?(result: Result): void;
};

export function TextForm<Values, Result>({
  schema,
  fields,
  stored,
  submit,
  refusals,
  advice,
  onSubmit,
  onDone,
}: Props<Values, Result>) {
  const copy = useCopy();
  const specs = Object.entries<FieldSpec>(fields);
  const inputs = useRef<(TextInput | null)[]>([]);
  const [failure, setFailure] = useState<Problem | null>(null);
  const saved = Object.fromEntries(specs.map(([name]) => [name, stored?.[name] ?? ""]));
  const [defaultValues] = useState(saved);

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic({ value }) {
        const issues = schema.safeParse(value).error?.issues;
        return (
          issues && {
            fields: Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
          }
        );
      },
    },
    async onSubmit({ value }): Promise<void> {
      setFailure(null);
      Keyboard.dismiss();
      try {
        const values = schema.parse(value);
        const edited = differences(value, saved) as (keyof Values)[];
        const result = await onSubmit(values, pick(values, edited));
        allowLeave();
        onDone?.(result);
      } catch (error) {
        const code = failureCodeOf(error);
        const [title, detail] = [refusals?.[code], advice?.[code]];
        setFailure({
          title: title ? copy.t(title) : describeFailure(copy, error),
          detail: detail && copy.t(detail),
        });
      }
    },
  });
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const typed = useStore(form.store, (state) => state.values);
  useFollowSaved(typed, saved, (name) => form.setFieldValue(name, saved[name] ?? ""));
  const allowLeave: () => void = useLeaveGuard(differences(typed, saved).length > 0);
  const send = () => isSubmitting || form.handleSubmit();

  return (
    <>
      {specs.map(([name, spec], index) => (
        <form.Field key={name} name={name}>
          {({ state, handleChange }) => (
            <FormInput
              ref={(input) => {
                inputs.current[index] = input;
              }}
              spec={spec}
              value={state.value}
              isWrong={!state.meta.isValid}
              onChangeText={handleChange}
              enterKeyHint={index < specs.length - 1 ? "next" : "done"}
              submitBehavior="submit"
              onSubmitEditing={() =>
                index < specs.length - 1 ? inputs.current[index + 1]?.focus() : send()
              }
            />
          )}
        </form.Field>
      ))}
      <SubmitButton problem={failure} {...submit} busy={isSubmitting} onPress={send} />
    </>
  );
}
