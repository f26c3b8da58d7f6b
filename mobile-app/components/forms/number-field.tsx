import { StepSlider, type StepSliderProps } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

export function NumberField(props: Omit<StepSliderProps, "lessLabel" | "moreLabel">) {
  const { t } = useCopy();
  const { label } = props;
  return (
    <StepSlider
      {...props}
      lessLabel={t("common.less", { label })}
      moreLabel={t("common.more", { label })}
    />
  );
}
