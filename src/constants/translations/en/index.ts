import accounting from './accounting.json';
import activity from './activity.json';
import alerts from './alerts.json';
import auth from './auth.json';
import catalog from './catalog.json';
import common from './common.json';
import dashboard from './dashboard.json';
import documents from './documents.json';
import errors from './errors.json';
import formats from './formats.json';
import imports from './imports.json';
import inventory from './inventory.json';
import journal from './journal.json';
import locations from './locations.json';
import orders from './orders.json';
import settings from './settings.json';
import shell from './shell.json';
import transfers from './transfers.json';
import users from './users.json';
import vendors from './vendors.json';

export const en = {
  accounting,
  activity,
  alerts,
  auth,
  catalog,
  common,
  dashboard,
  documents,
  errors,
  formats,
  imports,
  inventory,
  journal,
  locations,
  orders,
  settings,
  shell,
  transfers,
  users,
  vendors,
};
