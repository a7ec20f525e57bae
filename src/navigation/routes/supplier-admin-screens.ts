import { AdminSuppliersScreen } from '@/screens/admin/suppliers/admin-suppliers-screen';
import { EditSupplierScreen, NewSupplierScreen } from '@/screens/admin/suppliers/supplier-form-screens';
import { SupplierScreen } from '@/screens/admin/suppliers/supplier-screen';

export const supplierAdminScreens = {
  AdminSuppliers: { screen: AdminSuppliersScreen, linking: 'admin/suppliers' },
  NewSupplier: { screen: NewSupplierScreen, linking: 'admin/suppliers/new' },
  Supplier: { screen: SupplierScreen, linking: 'admin/suppliers/:supplierId' },
  EditSupplier: { screen: EditSupplierScreen, linking: 'admin/suppliers/:supplierId/edit' },
};
