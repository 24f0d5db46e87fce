import type { TFunction } from 'i18next';
import * as z from 'zod';

import { screenTable } from '@/components/shell/screenTable';
import type { ActivityEntry, Permission, Role, Screen } from '@/services/api/generated';
import { zPermission, zRole, zScreen } from '@/services/api/generated/zod.gen';

import { describeChange, parseSnapshots } from './describer';

const snapshotShape = {
  role: zRole,
  locations: z.array(z.string()),
  screens: z.array(zScreen),
  homeScreen: zScreen,
  permissions: z.array(zPermission),
};

/** A first value is listed whole. A changed list is given as its additions and removals. */
function describeListChange(t: TFunction, label: string, before?: string[], after?: string[]) {
  if (!after) return [];
  if (!before) return [describeChange(t, label, undefined, after.join(', '))];

  const addedNames = after.filter((name) => !before.includes(name)).join(', ');
  const removedNames = before.filter((name) => !after.includes(name)).join(', ');
  return [
    addedNames && t('activity.grants.added', { label, names: addedNames }),
    removedNames && t('activity.grants.removed', { label, names: removedNames }),
  ];
}

/** The details of a member's or an invitation's entry. Screens that the app lacks are left out. */
export function describeGrants(entry: ActivityEntry, t: TFunction) {
  const { before, after } = parseSnapshots(entry, snapshotShape);
  const formatRole = (role?: Role) => role && t(`common.roles.${role}`);
  const formatScreens = (screens?: Screen[]) =>
    screens &&
    screenTable
      .filter(({ key }) => screens.includes(key))
      .map(({ key }) => t(`shell.screens.${key}`));
  const formatScreen = (screen?: Screen) => screen && formatScreens([screen])?.[0];
  const formatPermissions = (permissions?: Permission[]) =>
    permissions?.map((permission) => t(`users.permissions.${permission}.label`));

  return [
    describeChange(t, t('users.fields.role'), formatRole(before?.role), formatRole(after?.role)),
    ...describeListChange(t, t('users.fields.locationIds'), before?.locations, after?.locations),
    ...describeListChange(
      t,
      t('users.fields.screens'),
      formatScreens(before?.screens),
      formatScreens(after?.screens),
    ),
    describeChange(
      t,
      t('users.fields.homeScreen'),
      formatScreen(before?.homeScreen),
      formatScreen(after?.homeScreen),
    ),
    ...describeListChange(
      t,
      t('users.fields.permissions'),
      formatPermissions(before?.permissions),
      formatPermissions(after?.permissions),
    ),
  ];
}
