import { AdminScreen } from '@/screens/admin/hub/admin-screen';

export const adminScreens = {
  Admin: { screen: AdminScreen, linking: 'admin' },
};
