export function rentalFixtures(vehicleId, startAt, returnedAt) {
  const rental = {
    id: "6f1c1d0e-3b7a-4c58-9d21-5a0e8f4b7c13",
    vehicleId,
    reference: "B-1042",
    startAt,
    dueAt: returnedAt,
    returnedAt,
    includedKm: 30,
    positionsErased: false,
    statement: {
      status: "final",
      drivenKm: 42,
      carriedKm: 0,
      excessKm: 12,
      maxKmh: 90,
      speeding: { limitKmh: 130, isDefaultLimit: true, times: 0, minutes: 0 },
      countries: ["FR"],
      alarms: [],
      reportedUntil: returnedAt,
      gaps: [],
    },
  };
  return {
    handOver: rental,
    listRentals: { items: [rental], nextCursor: null },
    exportRentals: "Reference\r\nB-1042\r\n",
    readRental: rental,
    returnRental: rental,
    correctRental: rental,
  };
}
