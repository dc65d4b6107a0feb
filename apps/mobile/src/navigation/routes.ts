import type { Attachment, CodePurpose, Service } from '@complaints/contracts';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PhoneParts } from '../domain/formValues';

export type TabRoutes = {
  Requests: undefined;
  New: undefined;
  Notifications: undefined;
  Help: undefined;
  Account: undefined;
};

export type StackRoutes = {
  Language: undefined;
  FirstTutorial: undefined;
  Welcome: undefined;
  Register: undefined;
  LogIn: { phone: string } | undefined;
  ForgotPassword: { phone?: PhoneParts };
  NewPassword: { phone: string; resetToken: string };
  VerifyCode: { purpose: CodePurpose; phone: string };
  /** Help, where there are no tabs. `topic` is the id of the question to open on. */
  SignInHelp: { topic?: string };
  Unlock: undefined;
  BiometricOffer: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Filing: { service: Service };
  Confirmation: { requestId: string };
  RequestDetail: { requestId: string };
  Chat: { requestId: string };
  ImageViewer: {
    file: Pick<Attachment, 'id' | 'fileName' | 'mime' | 'sizeBytes'> & { requestId?: string };
  };
  Tutorial: undefined;
  MyDetails: undefined;
  ChangePhone: undefined;
  ChangePassword: undefined;
  DeleteData: undefined;
};

export type RouteName = keyof StackRoutes | keyof TabRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = Readonly<
  NativeStackScreenProps<StackRoutes, Name>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library is typed
    interface RootParamList extends StackRoutes {}
  }
}
