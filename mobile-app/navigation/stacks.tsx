import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { AddVehicleScreen } from "@/screens/add-vehicle-screen";
import { AlertExceptionsScreen } from "@/screens/alert-exceptions-screen";
import { ApplyScreen } from "@/screens/apply-screen";
import { ChangePasswordScreen } from "@/screens/change-password-screen";
import { CorrectRentalScreen, ReturnRentalScreen } from "@/screens/change-rental-screens";
import { CloseAlarmScreen } from "@/screens/close-alarm-screen";
import { ConfirmEmailScreen } from "@/screens/confirm-email-screen";
import { CreateAccountScreen } from "@/screens/create-account-screen";
import { DeleteAccountScreen } from "@/screens/delete-account-screen";
import { EditProfileScreen } from "@/screens/edit-profile-screen";
import { EventDetailScreen } from "@/screens/event-detail-screen";
import { FleetEventsScreen } from "@/screens/fleet-events-screen";
import { ForgotPasswordScreen } from "@/screens/forgot-password-screen";
import { GasScreen } from "@/screens/gas-screen";
import { HandOverScreen } from "@/screens/hand-over-screen";
import { HeaterScreen } from "@/screens/heater-screen";
import { HeaterTimerScreen } from "@/screens/heater-timer-screen";
import { InviteScreen } from "@/screens/invite-screen";
import { JoinScreen } from "@/screens/join-screen";
import { LimitsScreen } from "@/screens/limits-screen";
import { NewPinScreen } from "@/screens/new-pin-screen";
import { PeopleScreen } from "@/screens/people-screen";
import { PositionHistoryScreen } from "@/screens/position-history-screen";
import { PositionLookupScreen } from "@/screens/position-lookup-screen";
import { RenameVehicleScreen } from "@/screens/rename-vehicle-screen";
import { RentalScreen } from "@/screens/rental-screen";
import { FleetRentalsScreen, RentalsScreen } from "@/screens/rentals-screen";
import { ReportStolenScreen } from "@/screens/report-stolen-screen";
import { ResetPasswordScreen } from "@/screens/reset-password-screen";
import type { RootRoutes } from "@/screens/routes";
import { SignInScreen } from "@/screens/sign-in-screen";
import { TemporaryModeScreen } from "@/screens/temporary-mode-screen";
import { TrendScreen } from "@/screens/trend-screen";
import { TripDetailScreen } from "@/screens/trip-detail-screen";
import { ZonesScreen } from "@/screens/zones-screen";
import { HomeTabs } from "./home-tabs";
import { VehicleTabs } from "./vehicle-tabs";

const Stack = createNativeStackNavigator<RootRoutes>();

// On iOS 26 a drag on a slider or a chart would otherwise count as a swipe back.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
      <Stack.Screen name="CreateAccount" getComponent={() => CreateAccountScreen} />
      <Stack.Screen name="ForgotPassword" getComponent={() => ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
    </Stack.Navigator>
  );
}

export function SignedInStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Home" getComponent={() => HomeTabs} />
      <Stack.Screen
        name="Vehicle"
        getComponent={() => VehicleTabs}
        getId={({ params }) => params.vehicleId}
      />
      <Stack.Screen name="FleetEvents" getComponent={() => FleetEventsScreen} />
      <Stack.Screen name="AddVehicle" getComponent={() => AddVehicleScreen} />
      <Stack.Screen
        name="Join"
        getComponent={() => JoinScreen}
        getId={({ params }) => params?.code}
      />
      <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
      <Stack.Screen name="ConfirmEmail" getComponent={() => ConfirmEmailScreen} />
      <Stack.Screen name="ChangePassword" getComponent={() => ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      <Stack.Screen name="AlertExceptions" getComponent={() => AlertExceptionsScreen} />
      <Stack.Screen name="RenameVehicle" getComponent={() => RenameVehicleScreen} />
      <Stack.Screen name="PositionHistory" getComponent={() => PositionHistoryScreen} />
      <Stack.Screen name="NewPin" getComponent={() => NewPinScreen} />
      <Stack.Screen name="Limits" getComponent={() => LimitsScreen} />
      <Stack.Screen name="TemporaryMode" getComponent={() => TemporaryModeScreen} />
      <Stack.Screen name="Apply" getComponent={() => ApplyScreen} />
      <Stack.Screen name="People" getComponent={() => PeopleScreen} />
      <Stack.Screen name="Invite" getComponent={() => InviteScreen} />
      <Stack.Screen name="Heater" getComponent={() => HeaterScreen} />
      <Stack.Screen name="HeaterTimer" getComponent={() => HeaterTimerScreen} />
      <Stack.Screen name="ReportStolen" getComponent={() => ReportStolenScreen} />
      <Stack.Screen name="Gas" getComponent={() => GasScreen} />
      <Stack.Screen name="Zones" getComponent={() => ZonesScreen} />
      <Stack.Screen name="Trend" getComponent={() => TrendScreen} />
      <Stack.Screen name="EventDetail" getComponent={() => EventDetailScreen} />
      <Stack.Screen name="CloseAlarm" getComponent={() => CloseAlarmScreen} />
      <Stack.Screen name="TripDetail" getComponent={() => TripDetailScreen} />
      <Stack.Screen name="PositionLookup" getComponent={() => PositionLookupScreen} />
      <Stack.Screen name="FleetRentals" getComponent={() => FleetRentalsScreen} />
      <Stack.Screen name="Rentals" getComponent={() => RentalsScreen} />
      <Stack.Screen name="HandOver" getComponent={() => HandOverScreen} />
      <Stack.Screen name="Rental" getComponent={() => RentalScreen} />
      <Stack.Screen name="ReturnRental" getComponent={() => ReturnRentalScreen} />
      <Stack.Screen name="CorrectRental" getComponent={() => CorrectRentalScreen} />
    </Stack.Navigator>
  );
}
