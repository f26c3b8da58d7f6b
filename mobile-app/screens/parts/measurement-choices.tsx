import { useMutation } from "@tanstack/react-query";
import { type MeasurementSystem, measurementSystemSchema } from "@vanwarden/contract";
import { Fragment } from "react";
import { useChangeProfile } from "@/composition/use-profile";
import { GroupHeading, SegmentedButtons, useSnackbar } from "@/design-system";
import { describeFailure } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";

/** Kept with the account, not the phone, because the server words pushes and mail. */
export function MeasurementChoices() {
  const copy = useCopy();
  const { t, formats } = copy;
  const showSnackbar = useSnackbar();
  const changeProfile = useChangeProfile();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (change: Partial<MeasurementSystem>) => changeProfile(change),
    onError: (error) => showSnackbar({ text: describeFailure(copy, error) }),
    // Quick taps are saved in their order.
    scope: { id: "measurement" },
  });
  const chosen = { ...formats.system, ...(isPending && variables) };

  return measurementSystemSchema.keyof().options.map((name) => (
    <Fragment key={name}>
      <GroupHeading title={t(`measurement.${name}`)} />
      <SegmentedButtons
        label={t(`measurement.${name}`)}
        value={chosen[name]}
        onChange={(value) => mutate({ [name]: value })}
        options={measurementSystemSchema.shape[name].options.map((value) => ({
          value,
          label: t(`measurement.${value}`),
        }))}
      />
    </Fragment>
  ));
}
