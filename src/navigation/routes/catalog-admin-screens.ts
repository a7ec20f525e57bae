import { AdminCatalogScreen } from '@/screens/admin/catalog/admin-catalog-screen';
import { EditItemScreen, NewItemScreen } from '@/screens/admin/catalog/item-editor-screens';
import { ItemStoresScreen } from '@/screens/admin/catalog/item-stores-screen';
import { StockSettingsScreen } from '@/screens/admin/catalog/stock-settings-screen';
import { ImportScreen } from '@/screens/admin/imports/import-screen';
import { ImportsScreen } from '@/screens/admin/imports/imports-screen';
import { ExportsScreen } from '@/screens/exports/exports-screen';

export const catalogAdminScreens = {
  AdminCatalog: { screen: AdminCatalogScreen, linking: 'admin/catalog' },
  NewItem: { screen: NewItemScreen, linking: 'admin/catalog/new' },
  EditItem: { screen: EditItemScreen, linking: 'admin/catalog/:itemId' },
  ItemStores: { screen: ItemStoresScreen, linking: 'admin/catalog/:itemId/stores' },
  StockSettings: { screen: StockSettingsScreen, linking: 'admin/catalog/:itemId/stores/:storeId' },
  Imports: { screen: ImportsScreen, linking: 'admin/imports' },
  Import: { screen: ImportScreen, linking: 'admin/imports/:importId' },
};

export const exportScreens = {
  Exports: { screen: ExportsScreen, linking: 'exports' },
};
