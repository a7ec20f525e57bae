import { AccessRequestsScreen } from '@/screens/admin/access-requests/access-requests-screen';
import { AuditScreen } from '@/screens/admin/audit/audit-screen';
import {
  BusinessUnitScreen,
  NewBusinessUnitScreen,
} from '@/screens/admin/business-units/business-unit-form-screens';
import { BusinessUnitsScreen } from '@/screens/admin/business-units/business-units-screen';
import { FailedEmailsScreen } from '@/screens/admin/failed-emails/failed-emails-screen';
import { AdminScreen } from '@/screens/admin/hub/admin-screen';
import { EditSiteScreen, NewSiteScreen } from '@/screens/admin/sites/site-form-screens';
import { SiteScreen } from '@/screens/admin/sites/site-screen';
import { SitesScreen } from '@/screens/admin/sites/sites-screen';
import { EditStoreScreen, NewStoreScreen } from '@/screens/admin/sites/store-form-screens';
import { InviteUserScreen, UserScreen } from '@/screens/admin/users/user-form-screens';
import { UsersScreen } from '@/screens/admin/users/users-screen';

export const adminScreens = {
  Admin: { screen: AdminScreen, linking: 'admin' },
  AccessRequests: { screen: AccessRequestsScreen, linking: 'access-requests' },
  Users: { screen: UsersScreen, linking: 'admin/users' },
  InviteUser: { screen: InviteUserScreen, linking: 'admin/users/new' },
  User: { screen: UserScreen, linking: 'admin/users/:userId' },
  BusinessUnits: { screen: BusinessUnitsScreen, linking: 'admin/business-units' },
  NewBusinessUnit: { screen: NewBusinessUnitScreen, linking: 'admin/business-units/new' },
  BusinessUnit: { screen: BusinessUnitScreen, linking: 'admin/business-units/:businessUnitId' },
  Sites: { screen: SitesScreen, linking: 'admin/sites' },
  NewSite: { screen: NewSiteScreen, linking: 'admin/sites/new' },
  Site: { screen: SiteScreen, linking: 'admin/sites/:siteId' },
  EditSite: { screen: EditSiteScreen, linking: 'admin/sites/:siteId/edit' },
  NewStore: { screen: NewStoreScreen, linking: 'admin/sites/:siteId/new-store' },
  EditStore: { screen: EditStoreScreen, linking: 'admin/stores/:storeId' },
  FailedEmails: { screen: FailedEmailsScreen, linking: 'admin/failed-emails' },
  Audit: { screen: AuditScreen, linking: 'admin/audit' },
};
