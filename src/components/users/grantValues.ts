import { t } from 'i18next';
import * as z from 'zod';

import { screenTable } from '@/components/shell/screenTable';
import type {
  Invitation,
  Permission,
  RoleOption,
  Screen,
  TeamMember,
} from '@/services/api/generated';
import { zCreateInvitationInput, zScreen } from '@/services/api/generated/zod.gen';

export const invitationFormSchema = zCreateInvitationInput.required().extend({
  homeScreen: z
    .string()
    .min(1, { error: () => t('users.homeScreen.required') })
    .pipe(zScreen),
});
const grantSchema = invitationFormSchema.omit({ email: true });
export const memberFormSchema = grantSchema.extend({ active: z.boolean(), version: z.int() });

/** `homeScreen` is empty while none is chosen. */
export type GrantValues = z.input<typeof grantSchema>;
type RoleValues = Omit<GrantValues, 'locationIds'>;

const isInScreenTable = (screen: Screen) => screenTable.some(({ key }) => key === screen);

/** A fixed order makes a screen that is turned off and on again count as unchanged. */
const sortScreens = (screens: readonly Screen[]) =>
  zScreen.options.filter((screen) => screens.includes(screen));

export function getGrantValues(holder: TeamMember | Invitation) {
  const { role, homeScreen, permissions } = holder;
  const locationIds = [...holder.locationIds].sort();
  return { role, locationIds, screens: sortScreens(holder.screens), homeScreen, permissions };
}

/** Replaces the screens. A removed home screen falls back to Dashboard, or else to none. */
export function applyScreens<Values extends RoleValues>(values: Values, screens: Screen[]): Values {
  const homeScreen = [values.homeScreen, values.homeScreen && 'dashboard'].find((candidate) =>
    screens.some((screen) => screen === candidate),
  );
  return { ...values, screens: sortScreens(screens), homeScreen: homeScreen ?? '' };
}

/** A role's defaults. Of the screens that the app cannot show, only `heldScreens` are granted. */
export function getRoleDefaults(option: RoleOption, heldScreens: Screen[] = []): RoleValues {
  const { role, defaultHomeScreen: homeScreen, defaultPermissions: permissions } = option;
  return applyScreens({ role, homeScreen, permissions, screens: [] as Screen[] }, [
    ...option.defaultScreens.filter(isInScreenTable),
    ...heldScreens.filter((screen) => !isInScreenTable(screen)),
  ]);
}

/** Grants or removes a permission together with the screens that require it. */
export function applyPermission(
  values: GrantValues,
  option: RoleOption,
  permission: Permission,
  isGranted: boolean,
): GrantValues {
  const dependentScreens = option.screens
    .filter(({ requiredPermission }) => requiredPermission === permission)
    .map(({ screen }) => screen);
  const permissions = values.permissions.filter((other) => other !== permission);
  const screens = values.screens.filter((screen) => !dependentScreens.includes(screen));
  return isGranted
    ? applyScreens({ ...values, permissions: [...permissions, permission] }, [
        ...screens,
        ...dependentScreens,
      ])
    : applyScreens({ ...values, permissions }, screens);
}

/** The screens to offer: those that the admin may grant, and those that the member may keep. */
export function listOfferedScreens(
  option: RoleOption,
  permissions: Permission[],
  heldScreens: Screen[],
) {
  return screenTable.filter(({ key }) => {
    const screenOption = option.screens.find(({ screen }) => screen === key);
    if (!screenOption) return heldScreens.includes(key);
    const { requiredPermission } = screenOption;
    return !requiredPermission || permissions.includes(requiredPermission);
  });
}
