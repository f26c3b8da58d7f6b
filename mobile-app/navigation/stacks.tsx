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
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}

export function SignedInStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen
        name="Vehicle"
        component={VehicleTabs}
        getId={({ params }) => params.vehicleId}
      />
      <Stack.Screen name="FleetEvents" component={FleetEventsScreen} />
      <Stack.Screen name="AddVehicle" component={AddVehicleScreen} />
      <Stack.Screen name="Join" component={JoinScreen} getId={({ params }) => params?.code} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="AlertExceptions" component={AlertExceptionsScreen} />
      <Stack.Screen name="RenameVehicle" component={RenameVehicleScreen} />
      <Stack.Screen name="PositionHistory" component={PositionHistoryScreen} />
      <Stack.Screen name="NewPin" component={NewPinScreen} />
      <Stack.Screen name="Limits" component={LimitsScreen} />
      <Stack.Screen name="TemporaryMode" component={TemporaryModeScreen} />
      <Stack.Screen name="Apply" component={ApplyScreen} />
      <Stack.Screen name="People" component={PeopleScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="Heater" component={HeaterScreen} />
      <Stack.Screen name="HeaterTimer" component={HeaterTimerScreen} />
      <Stack.Screen name="ReportStolen" component={ReportStolenScreen} />
      <Stack.Screen name="Gas" component={GasScreen} />
      <Stack.Screen name="Zones" component={ZonesScreen} />
      <Stack.Screen name="Trend" component={TrendScreen} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="CloseAlarm" component={CloseAlarmScreen} />
      <Stack.Screen name="TripDetail" component={TripDetailScreen} />
      <Stack.Screen name="PositionLookup" component={PositionLookupScreen} />
      <Stack.Screen name="FleetRentals" component={FleetRentalsScreen} />
      <Stack.Screen name="Rentals" component={RentalsScreen} />
      <Stack.Screen name="HandOver" component={HandOverScreen} />
      <Stack.Screen name="Rental" component={RentalScreen} />
      <Stack.Screen name="ReturnRental" component={ReturnRentalScreen} />
      <Stack.Screen name="CorrectRental" component={CorrectRentalScreen} />
    </Stack.Navigator>
  );
}
