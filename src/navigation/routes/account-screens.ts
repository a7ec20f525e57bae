import { AlreadySignedInScreen } from '@/screens/auth/already-signed-in-screen';
import { ChangePasswordScreen } from '@/screens/auth/change-password-screen';
import { ForgotPasswordScreen } from '@/screens/auth/forgot-password-screen';
import { RequestAccessScreen } from '@/screens/auth/request-access-screen';
import { SetPasswordScreen } from '@/screens/auth/set-password-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { InboxScreen } from '@/screens/inbox/inbox-screen';

export const signedOutScreens = {
  SignIn: { screen: SignInScreen, linking: 'sign-in' },
  ForgotPassword: { screen: ForgotPasswordScreen, linking: 'forgot-password' },
  SetPassword: { screen: SetPasswordScreen, linking: 'set-password' },
  RequestAccess: { screen: RequestAccessScreen, linking: 'request-access' },
};

export const accountScreens = {
  Inbox: { screen: InboxScreen, linking: 'inbox' },
  ChangePassword: { screen: ChangePasswordScreen, linking: 'change-password' },
  AlreadySignedIn: { screen: AlreadySignedInScreen, linking: 'already-signed-in' },
};
