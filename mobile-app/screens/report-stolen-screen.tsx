import { THEFT_LINK_DAYS } from "@vanwarden/contract";
import { stolenMark } from "@/components/theft/theft-view";
import { useAdapters } from "@/composition/adapters";
import { useConnection } from "@/composition/connection";
import { useNow } from "@/composition/use-clock";
import { useChangeTheftLink, useTheftLink } from "@/composition/use-theft-link";
import {
  ActionButton,
  AppText,
  DetailRow,
  LinkRow,
  Notice,
  PageScroll,
  Panel,
  TitledPanel,
  useSnackbar,
} from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { useAction } from "./hooks/use-action";
import { PartNotLoaded } from "./parts/not-loaded";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { OfVehicle, RouteProps } from "./routes";

const DAYS = { n: THEFT_LINK_DAYS };

function NewLink({ vehicleId }: OfVehicle) {
  const { t } = useCopy();
  const isLive = useConnection() === "live";
  const making = useAction(useChangeTheftLink(vehicleId).make);
  return (
    <TitledPanel title={t("theft.link")}>
      <AppText>{t("theft.shows")}</AppText>
      <AppText>{t("theft.lasts", DAYS)}</AppText>
      <ActionButton icon="link-variant" label={t("theft.make")} disabled={!isLive} {...making} />
    </TitledPanel>
  );
}

function ActiveLink({ vehicle, reportedAt }: { vehicle: KnownVehicle; reportedAt: string }) {
  const { t, formats } = useCopy();
  const { shareSheet } = useAdapters();
  const { data: link, error } = useTheftLink(vehicle.id, reportedAt);
  const sharing = useAction(() =>
    shareSheet.shareText(
      t("theft.message", { vehicle: joinParts(vehicle.name, vehicle.plate), url: link?.url }),
    ),
  );
  return (
    <TitledPanel title={t("theft.link")}>
      {link ? (
        <>
          <AppText variant="mono" selectable>
            {link.url}
          </AppText>
          <ActionButton icon="share-variant" label={t("theft.share")} {...sharing} />
        </>
      ) : (
        <PartNotLoaded error={error} />
      )}
      <AppText variant="small" muted>
        {t("theft.shows")}
      </AppText>
      <DetailRow label={t("theft.reportedAt")} value={formats.dayAndTime(reportedAt)} />
      {link?.reportedBy && (
        <DetailRow label={t("theft.reportedBy")} value={link.reportedBy.displayName} />
      )}
    </TitledPanel>
  );
}

function LinkActions({ vehicleId }: OfVehicle) {
  const { t } = useCopy();
  const showSnackbar = useSnackbar();
  const { make, end } = useChangeTheftLink(vehicleId);
  const questionOn = (action: "replace" | "end") => ({
    title: t(`theft.${action}Question`),
    body: t(`theft.${action}Detail`, DAYS),
    confirmLabel: t(`theft.${action}`),
  });
  const replacing = useAction(make, questionOn("replace"));
  const ending = useAction(async () => {
    await end();
    showSnackbar({ text: t("theft.ended") });
  }, questionOn("end"));
  return (
    <Panel rows>
      <LinkRow icon="autorenew" label={t("theft.replace")} {...replacing} />
      <LinkRow icon="link-variant-off" label={t("theft.end")} {...ending} />
    </Panel>
  );
}

function ReportStolen({ vehicle }: { vehicle: KnownVehicle }) {
  const copy = useCopy();
  const { t } = copy;
  const mark = stolenMark(copy, vehicle, useNow());
  const report = mark && vehicle.stolen;
  return (
    <PageScroll>
      {mark && <Notice {...mark} title={mark.label} />}
      <Notice
        tone="plain"
        icon="phone"
        title={t("theft.callPolice")}
        detail={t("theft.callPoliceDetail")}
      />
      {report ? (
        <>
          <ActiveLink vehicle={vehicle} reportedAt={report.reportedAt} />
          <LinkActions vehicleId={vehicle.id} />
        </>
      ) : (
        <NewLink vehicleId={vehicle.id} />
      )}
    </PageScroll>
  );
}

export function ReportStolenScreen({ route }: RouteProps<"ReportStolen">) {
  const { t } = useCopy();
  return (
    <VehicleScreen
      vehicleId={route.params.vehicleId}
      title={t("theft.title")}
      needs="report_stolen"
    >
      {(vehicle) => <ReportStolen vehicle={vehicle} />}
    </VehicleScreen>
  );
}
