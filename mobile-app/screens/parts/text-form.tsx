import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useRef, useState } from "react";
import { Keyboard, type TextInput } from "react-native";
import type { z } from "zod";
import type { FieldSpec } from "@/components/forms/fields";
import { FormInput } from "@/components/forms/form-input";
import { ActionButton, Notice, type Tone } from "@/design-system";
import { failureCodeOf, type RequestError } from "@/domain/request-error";
import type { CopyKey } from "@/i18n/copy";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useLeaveGuard } from "../hooks/use-leave-guard";

type Props<Values, Result> = {
  schema: z.ZodType<Values>;
  fields: Record<keyof Values & string, FieldSpec>;
  initial?: Partial<Record<string, string | null>>;
  submit: { label: string; tone?: Tone };
  /** This form's own words for some of the server's refusals. */
  refusals?: Partial<Record<RequestError["code"], CopyKey>>;
  onSubmit(values: Values): Promise<Result>;
  onDone?(result: Result): void;
};

export function TextForm<Values, Result>({
  schema,
  fields,
  initial,
  submit,
  refusals,
  onSubmit,
  onDone,
}: Props<Values, Result>) {
  const copy = useCopy();
  const specs = Object.entries<FieldSpec>(fields);
  const inputs = useRef<(TextInput | null)[]>([]);
  const [failure, setFailure] = useState<string | null>(null);

  const form = useForm({
    defaultValues: Object.fromEntries(specs.map(([name]) => [name, initial?.[name] ?? ""])),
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
        const result = await onSubmit(schema.parse(value));
        allowLeave();
        onDone?.(result);
      } catch (error) {
        const ownKey = refusals?.[failureCodeOf(error)];
        setFailure(ownKey ? copy.t(ownKey) : describeFailure(copy, error));
      }
    },
  });
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const allowLeave: () => void = useLeaveGuard(
    useStore(form.store, (state) => !state.isDefaultValue),
  );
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
      {failure !== null && <Notice tone="caution" icon="alert-circle-outline" title={failure} />}
      <ActionButton {...submit} busy={isSubmitting} onPress={send} />
    </>
  );
}
