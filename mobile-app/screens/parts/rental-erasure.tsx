import { permits, type Rental } from "@vanwarden/contract";
import { useVehicle } from "@/composition/use-fleet";
import { useRentalChanges } from "@/composition/use-rentals";
import { useServer } from "@/composition/use-server";
import { AppText, Icon, LinkRow, Row, SIZE, useColors } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "../hooks/use-action";
import { useErasureQuestion } from "../hooks/use-erasure-question";

export function RentalErasure({ rental }: { rental: Rental }) {
  const { t, formats } = useCopy();
  const { muted } = useColors();
  const call = useServer();
  const ask = useErasureQuestion();
  const { store } = useRentalChanges();
  const { id, vehicleId, startAt, returnedAt, statement } = rental;
  const role = useVehicle(vehicleId)?.role;

  const erasure = useAction(async () => {
    if (!returnedAt) return;
    const mayGrow = statement.status === "awaiting_unit" || statement.gaps.length > 0;
    const agreed = await ask({
      title: t("erasure.rentalQuestion"),
      subtitle: `${formats.dayAndTime(startAt)} – ${formats.dayAndTime(returnedAt)}`,
      vehicleIds: [vehicleId],
      range: { from: startAt, to: returnedAt },
      note: mayGrow ? t("erasure.unreported") : undefined,
    });
    if (!agreed) return;
    await call("eraseRentalPositions", { id });
    await store({ ...rental, positionsErased: true });
  });

  if (rental.positionsErased) {
    return (
      <Row role="status" style={{ minHeight: SIZE.target }}>
        <Icon name="map-marker-off" color={muted} />
        <AppText muted>{t("erased.positions")}</AppText>
      </Row>
    );
  }
  if (!returnedAt || !role || !permits(role, "erase")) return null;
  return <LinkRow icon="map-marker-off" label={t("erasure.rental")} {...erasure} />;
}
