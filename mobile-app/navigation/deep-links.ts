import type { LinkingOptions } from "@react-navigation/native";
import type { RootRoutes } from "@/screens/routes";

export const DEEP_LINKS: LinkingOptions<RootRoutes> = {
  prefixes: ["vanwarden://"],
  config: {
    initialRouteName: "Home",
    screens: {
      Home: { screens: { Vehicles: "", Account: "account" } },
      FleetEvents: "events",
      AddVehicle: "add-vehicle",
      EditProfile: "account/profile",
      ConfirmEmail: "account/confirm",
      ChangePassword: "account/password",
      DeleteAccount: "account/delete",
      Vehicle: {
        path: "vehicles/:vehicleId",
        screens: {
          Dashboard: "",
          Map: "map",
          Events: "events",
          Trips: "trips",
          Settings: "settings",
        },
      },
      AlertExceptions: "vehicles/:vehicleId/exceptions",
      RenameVehicle: "vehicles/:vehicleId/rename",
      NewPin: "vehicles/:vehicleId/pin",
      Limits: "vehicles/:vehicleId/limits",
      TemporaryMode: "vehicles/:vehicleId/temporary-mode",
      Apply: "vehicles/:vehicleId/apply",
      Heater: "vehicles/:vehicleId/heater",
      Gas: "vehicles/:vehicleId/gas",
      Zones: "vehicles/:vehicleId/zones",
      Trend: "vehicles/:vehicleId/trends/:measure(batteryV|engineTempC|interiorTempC|outsideTempC)",
      EventDetail: "vehicles/:vehicleId/events/:eventId",
      CloseAlarm: "vehicles/:vehicleId/alarms/:alarmId/close",
      TripDetail: "vehicles/:vehicleId/trips/:tripId",
      PositionLookup: "vehicles/:vehicleId/position",
      FleetRentals: "rentals",
      Rentals: "vehicles/:vehicleId/rentals",
      HandOver: "vehicles/:vehicleId/hand-over",
      Rental: "vehicles/:vehicleId/rentals/:rentalId",
      ReturnRental: "vehicles/:vehicleId/rentals/:rentalId/return",
      CorrectRental: "vehicles/:vehicleId/rentals/:rentalId/correct",
    },
  },
};
