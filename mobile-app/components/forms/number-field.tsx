import { useCopy } from "@/composition/use-copy";
import { Stepper, type StepperProps } from "@/design-system";

export function NumberField(props: Omit<StepperProps, "lessLabel" | "moreLabel">) {
  const { t } = useCopy();
  const { label } = props;
  return (
    <Stepper
      {...props}
      lessLabel={t("common.less", { label })}
      moreLabel={t("common.more", { label })}
    />
  );
}
