import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactNode, useContext } from "react";
import { InViewContext, Page, TitleBar, type TitleBarProps } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";

export type ScreenProps = Omit<TitleBarProps, "back"> & {
  isRoot?: boolean;
  wide?: boolean;
  children: ReactNode;
};

export function Screen({ isRoot, wide, children, ...titles }: ScreenProps) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <Page aboveTabs={aboveTabs} wide={wide}>
      <TitleBar
        {...titles}
        back={isRoot ? undefined : { label: t("common.back"), onPress: navigation.goBack }}
      />
      <InViewContext value={isFocused}>{children}</InViewContext>
    </Page>
  );
}
