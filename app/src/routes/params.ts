import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type SignedOutParams = {
  SignIn: {resetFor: string} | undefined;
  RequestReset: {identifier: string};
  ResetPassword: {identifier: string};
  FirstPassword: undefined;
};

export type TabParams = {
  Today: undefined;
  Upcoming: undefined;
  Availability: undefined;
  Notifications: undefined;
  Profile: undefined;
};

export type SignedInParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  UnsentChanges: undefined;

  BookingDetail: {bookingId: string};
  PrivateNote: {bookingId: string};

  Period: {periodId: string};
  PeriodEditor: undefined;
  Week: undefined;

  Emergency: undefined;
  AffectedBookings: undefined;
  ProposeTime: {bookingId: string};
  Messages: undefined;
  NewThread: undefined;
  Thread: {threadId: string};
  Feedback: undefined;
  NewFeedback: undefined;

  ChangePassword: undefined;
  Devices: undefined;
};

type AllParams = SignedOutParams & SignedInParams;

export type ScreenProps<Name extends keyof AllParams> = NativeStackScreenProps<
  AllParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllParams {}
  }
}
