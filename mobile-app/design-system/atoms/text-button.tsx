import { useColors } from "../theme";
import { ICON_SIZE } from "../tokens";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Row } from "./layout";
import { Tappable } from "./tappable";

type Props = { label: string; icon?: IconName; onPress(): void };

/** For help that few need, and that must not compete with a screen's actions. */
export function TextButton({ label, icon, onPress }: Props) {
  const { muted } = useColors();
  return (
    <Tappable onPress={onPress} style={{ alignSelf: "center", justifyContent: "center" }}>
      <Row gap="sm">
        {icon && <Icon name={icon} size={ICON_SIZE.small} color={muted} />}
        <AppText variant="control" muted>
          {label}
        </AppText>
      </Row>
    </Tappable>
  );
}
