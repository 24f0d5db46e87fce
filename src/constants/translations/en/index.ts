import activity from './activity.json';
import alerts from './alerts.json';
import auth from './auth.json';
import catalog from './catalog.json';
import common from './common.json';
import dashboard from './dashboard.json';
import errors from './errors.json';
import formats from './formats.json';
import imports from './imports.json';
import inventory from './inventory.json';
import locations from './locations.json';
import settings from './settings.json';
import shell from './shell.json';

export const en = {
  activity,
  alerts,
  auth,
  catalog,
  common,
  dashboard,
  errors,
  formats,
  imports,
  inventory,
  locations,
  settings,
  shell,
};
