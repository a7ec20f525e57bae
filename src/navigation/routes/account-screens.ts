import { SignInScreen } from '@/screens/auth/sign-in-screen';

export const signedOutScreens = {
  SignIn: { screen: SignInScreen, linking: 'sign-in' },
};
