import type { Rental } from "@vanwarden/contract";
import type { ReactNode } from "react";
import { DetailRow, LevelBar, Notice, Panel, Pill, Row, TitledPanel } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { StatRow } from "../common/stat-row";
import { rentalMark } from "./rental-view";
import { conductLines, distanceStats, reservationsOf, timeLines } from "./statement-view";

const toRow = ([label, value]: [string, string]) => (
  <DetailRow key={label} label={label} value={value} />
);

type TimesProps = { rental: Rental; now: number; children: ReactNode };

export function RentalTimes({ rental, now, children }: TimesProps) {
  const copy = useCopy();
  return (
    <Panel>
      <Row>
        <Pill {...rentalMark(copy, rental, now)} />
      </Row>
      {timeLines(copy, rental).map(toRow)}
      {children}
    </Panel>
  );
}

export function StatementPanel({ rental }: { rental: Rental }) {
  const copy = useCopy();
  const { includedKm, statement } = rental;
  return (
    <TitledPanel title={copy.t("statement.title")}>
      {reservationsOf(copy, rental).map((notice) => (
        <Notice key={notice.title} {...notice} />
      ))}
      <StatRow stats={distanceStats(copy, rental)} />
      {includedKm ? (
        <LevelBar
          share={statement.drivenKm / includedKm}
          tone={statement.excessKm > 0 ? "caution" : "safe"}
        />
      ) : null}
      {conductLines(copy, statement).map(toRow)}
    </TitledPanel>
  );
}
