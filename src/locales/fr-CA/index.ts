import admin from './admin.json';
import approvals from './approvals.json';
import auth from './auth.json';
import cart from './cart.json';
import catalog from './catalog.json';
import common from './common.json';
import corrections from './corrections.json';
import dataExport from './data-export.json';
import documents from './documents.json';
import accountsErrors from './errors/accounts.json';
import administrationErrors from './errors/administration.json';
import demandErrors from './errors/demand.json';
import importsErrors from './errors/imports.json';
import orderingErrors from './errors/ordering.json';
import storeroomErrors from './errors/storeroom.json';
import suppliersErrors from './errors/suppliers.json';
import favorites from './favorites.json';
import forms from './forms.json';
import fulfillment from './fulfillment.json';
import home from './home.json';
import imports from './imports.json';
import inbox from './inbox.json';
import itemEditor from './item-editor.json';
import item from './item.json';
import labels from './labels.json';
import orders from './orders.json';
import profile from './profile.json';
import punchout from './punchout.json';
import purchasing from './purchasing.json';
import replenishment from './replenishment.json';
import reports from './reports.json';
import scanner from './scanner.json';
import stock from './stock.json';
import suggestions from './suggestions.json';
import supplierAdmin from './supplier-admin.json';
import workOrder from './work-order.json';

export const frCA = {
  admin,
  approvals,
  auth,
  cart,
  catalog,
  common,
  corrections,
  dataExport,
  documents,
  favorites,
  forms,
  fulfillment,
  home,
  imports,
  inbox,
  item,
  itemEditor,
  labels,
  orders,
  profile,
  punchout,
  purchasing,
  replenishment,
  reports,
  scanner,
  stock,
  suggestions,
  supplierAdmin,
  workOrder,
  errors: {
    ...accountsErrors,
    ...administrationErrors,
    ...demandErrors,
    ...importsErrors,
    ...orderingErrors,
    ...storeroomErrors,
    ...suppliersErrors,
  },
};
