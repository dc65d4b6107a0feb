import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { usePreferences } from '../application/preferences';
import { useSession } from '../application/session/session';
import { useNoticeFor } from '../application/signIn/notice';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { ChangePhoneScreen } from '../screens/account/ChangePhoneScreen';
import { DeleteDataScreen } from '../screens/account/DeleteDataScreen';
import { MyDetailsScreen } from '../screens/account/MyDetailsScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { ImageViewerScreen } from '../screens/files/ImageViewerScreen';
import { ConfirmationScreen } from '../screens/filing/ConfirmationScreen';
import { FilingScreen } from '../screens/filing/FilingScreen';
import { SignInHelpScreen } from '../screens/help/HelpScreen';
import { TutorialScreen } from '../screens/help/TutorialScreen';
import { withErrorBoundary } from '../screens/shared/ErrorBoundary';
import { OnceOpen } from '../screens/shared/OnceOpen';
import { BiometricOfferScreen, UnlockScreen } from '../screens/signIn/biometricScreens';
import { ForgotPasswordScreen } from '../screens/signIn/ForgotPasswordScreen';
import { LanguageScreen } from '../screens/signIn/LanguageScreen';
import { LogInScreen } from '../screens/signIn/LogInScreen';
import { NewPasswordScreen } from '../screens/signIn/NewPasswordScreen';
import { RegisterScreen } from '../screens/signIn/RegisterScreen';
import { VerifyCodeScreen } from '../screens/signIn/VerifyCodeScreen';
import { WelcomeScreen } from '../screens/signIn/WelcomeScreen';
import { RequestDetailScreen } from '../screens/tracking/RequestDetailScreen';
import type { StackRoutes } from './routes';
import { SectionTabs } from './SectionTabs';
import { useAwaitedCode } from './useAwaitedCode';

const Stack = createNativeStackNavigator<StackRoutes>();

const byRequest = ({ params }: { params: { requestId: string } }) => params.requestId;

const onceOpen: typeof withErrorBoundary = (layout) => (
  <OnceOpen>{withErrorBoundary(layout)}</OnceOpen>
);

/** The key closes these when a session begins or ends. */
const onBothSides = (side: string) => (
  <Stack.Group navigationKey={side}>
    <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    <Stack.Screen name="SignInHelp" component={SignInHelpScreen} />
    <Stack.Screen name="Tutorial" component={TutorialScreen} />
  </Stack.Group>
);

const stages = {
  language: <Stack.Screen name="Language" component={LanguageScreen} />,
  tutorial: <Stack.Screen name="FirstTutorial" component={TutorialScreen} />,
  locked: <Stack.Screen name="Unlock" component={UnlockScreen} />,
  offer: <Stack.Screen name="BiometricOffer" component={BiometricOfferScreen} />,
  signedOut: (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
      {onBothSides('signedOut')}
    </>
  ),
  signedIn: (
    <>
      <Stack.Screen name="Tabs" component={SectionTabs} />
      <Stack.Screen name="Filing" component={FilingScreen} />
      <Stack.Screen name="Confirmation" component={ConfirmationScreen} />
      <Stack.Screen
        name="RequestDetail"
        component={RequestDetailScreen}
        getId={byRequest}
        layout={onceOpen}
      />
      <Stack.Screen name="Chat" component={ChatScreen} getId={byRequest} />
      <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
      <Stack.Screen name="MyDetails" component={MyDetailsScreen} />
      <Stack.Screen name="ChangePhone" component={ChangePhoneScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
      {onBothSides('signedIn')}
    </>
  ),
};

export function useStage(): keyof typeof stages {
  const { language, tutorialSeen } = usePreferences();
  return useSession(({ phase, offerBiometrics }) => {
    if (phase === 'locked') return phase;
    if (phase === 'signedIn' || phase === 'opening') return offerBiometrics ? 'offer' : 'signedIn';
    if (!language) return 'language';
    return tutorialSeen ? 'signedOut' : 'tutorial';
  });
}

export function ScreenStack() {
  const stage = useStage();
  const mustLogIn = useNoticeFor('LogIn') !== null;
  useAwaitedCode(stage);
  // A stage opens on its first screen. `initialRouteName` is read only when the stack mounts.
  const logIn = stage === 'signedOut' && <Stack.Screen name="LogIn" component={LogInScreen} />;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={withErrorBoundary}>
      {mustLogIn && logIn}
      {stages[stage]}
      {!mustLogIn && logIn}
    </Stack.Navigator>
  );
}
