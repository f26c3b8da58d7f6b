import type { NavigatorScreenParams } from "@react-navigation/native";
import type { TrendMeasure } from "@vanwarden/contract";

export type OfVehicle = { vehicleId: string };
export type OfRental = OfVehicle & { rentalId: string };

export type HomeTabRoutes = {
  Vehicles: undefined;
  Account: undefined;
};

export type VehicleTabRoutes = {
  Dashboard: undefined;
  Map: undefined;
  Events: undefined;
  Trips: undefined;
  Settings: { section?: "heater" } | undefined;
};

export type RootRoutes = {
  SignIn: undefined;
  CreateAccount: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  Home: NavigatorScreenParams<HomeTabRoutes> | undefined;
  FleetEvents: undefined;
  AddVehicle: undefined;
  Join: { code: string } | undefined;
  EditProfile: undefined;
  ConfirmEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Vehicle: OfVehicle & NavigatorScreenParams<VehicleTabRoutes>;
  AlertExceptions: OfVehicle;
  RenameVehicle: OfVehicle;
  People: OfVehicle;
  Invite: OfVehicle;
  NewPin: OfVehicle;
  PositionHistory: OfVehicle;
  Limits: OfVehicle;
  TemporaryMode: OfVehicle;
  Apply: OfVehicle;
  Heater: OfVehicle;
  HeaterTimer: OfVehicle & { timerId?: string };
  ReportStolen: OfVehicle;
  Gas: OfVehicle;
  Zones: OfVehicle;
  Trend: OfVehicle & { measure: TrendMeasure };
  EventDetail: OfVehicle & { eventId: string };
  CloseAlarm: OfVehicle & { alarmId: string };
  TripDetail: OfVehicle & { tripId: string; at?: string };
  PositionLookup: OfVehicle;
  FleetRentals: undefined;
  Rentals: OfVehicle;
  HandOver: OfVehicle & { past?: true };
  Rental: OfRental;
  ReturnRental: OfRental;
  CorrectRental: OfRental;
};

export type RouteProps<Name extends keyof RootRoutes> = { route: { params: RootRoutes[Name] } };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
