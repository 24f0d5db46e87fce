import { activity } from './activity';
import { alerts } from './alerts';
import { auth } from './auth';
import { catalog } from './catalog';
import { common } from './common';
import { dashboard } from './dashboard';
import { errors } from './errors';
import { formats } from './formats';
import { imports } from './imports';
import { inventory } from './inventory';
import { locations } from './locations';
import { settings } from './settings';
import { shell } from './shell';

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
} as const;
