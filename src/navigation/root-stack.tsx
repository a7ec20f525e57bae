import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';

import { ToastHost } from '@/components/ui/toast-host';
import { SessionEffects } from '@/providers/session-effects';
import { useIsAdmin, useIsApprover, useIsSignedIn, useIsSignedOut } from '@/stores/session-store';

import { accountScreens, signedOutScreens } from './routes/account-screens';
import { adminScreens } from './routes/admin-screens';
import { catalogAdminScreens, exportScreens } from './routes/catalog-admin-screens';
import { approvalScreens, orderingScreens } from './routes/ordering-screens';
import { punchoutScreens } from './routes/punchout-screens';
import { replenishmentScreens, stockSuggestionScreens } from './routes/replenishment-screens';
import { reportScreens } from './routes/report-screens';
import { stockScreens } from './routes/stock-screens';
import { supplierAdminScreens } from './routes/supplier-admin-screens';
import { Tabs } from './tabs';

/** Sheets and toasts render above the screens and inside the navigation context. */
function StackOverlays({ children }: PropsWithChildren): ReactElement {
  const isSignedIn = useIsSignedIn();
  return (
    <>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      {isSignedIn && <SessionEffects />}
      <ToastHost />
    </>
  );
}

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <StackOverlays>{children}</StackOverlays>,
  groups: {
    SignedOut: { if: useIsSignedOut, screens: signedOutScreens },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs,
        ...accountScreens,
        ...orderingScreens,
        ...stockScreens,
        ...punchoutScreens,
        ...replenishmentScreens,
      },
    },
    Approver: {
      if: useIsApprover,
      screens: {
        ...approvalScreens,
        ...reportScreens,
        ...exportScreens,
        ...stockSuggestionScreens,
      },
    },
    Admin: {
      if: useIsAdmin,
      screens: {
        ...adminScreens,
        ...supplierAdminScreens,
        ...catalogAdminScreens,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
