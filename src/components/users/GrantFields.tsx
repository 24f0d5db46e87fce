import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getGrantedScreens, type ScreenEntry } from '@/components/shell/screenTable';
import { ChipGroup, FieldError, MultiChipGroup, SelectField, SwitchRow } from '@/components/ui';
import type { GrantOptions, Role, Screen } from '@/services/api/generated';

import {
  applyPermission,
  applyScreens,
  getRoleDefaults,
  type GrantValues,
  listOfferedScreens,
} from './grantValues';

const FIELD_NAMES = ['role', 'locationIds', 'screens', 'homeScreen', 'permissions'] as const;

interface GrantFieldsProps {
  options: GrantOptions;
  /** The member's saved grants. Absent for an invitation. */
  heldGrants?: GrantValues;
}

/** The fields that an invitation and a member share. Render it inside their `FormProvider`. */
export function GrantFields({ options, heldGrants }: GrantFieldsProps) {
  const { t } = useTranslation();
  const form = useFormContext<GrantValues>();
  const { errors, isSubmitted } = useFormState<GrantValues>();
  const [role, locationIds, screens, homeScreen, permissions] = useWatch({
    control: form.control,
    name: FIELD_NAMES,
  });
  const values = { role, locationIds, screens, homeScreen, permissions };
  const roleOption = options.roles.find((option) => option.role === role);
  const heldScreens = heldGrants?.role === role ? heldGrants.screens : [];
  const offeredScreens = roleOption ? listOfferedScreens(roleOption, permissions, heldScreens) : [];
  const toScreenOption = ({ key }: ScreenEntry) => ({
    value: key,
    label: t(`shell.screens.${key}`),
  });

  function setGrants(changes: Partial<GrantValues>) {
    const nextValues = { ...values, ...changes };
    FIELD_NAMES.forEach((name) => form.setValue(name, nextValues[name], { shouldDirty: true }));
    if (isSubmitted) void form.trigger(FIELD_NAMES);
  }

  function selectRole(nextRole: Role) {
    const nextOption = options.roles.find((option) => option.role === nextRole);
    if (!nextOption || nextRole === role) return;
    // Returning to the saved role restores the member's own screens instead of the role's defaults.
    if (heldGrants?.role === nextRole) setGrants({ ...heldGrants, locationIds });
    else setGrants(getRoleDefaults(nextOption, heldGrants?.screens));
  }

  return (
    <>
      <ChipGroup
        label={t('users.fields.role')}
        hint={t(`users.roleHints.${role}`)}
        error={errors.role?.message}
        options={options.roles.map((option) => ({
          value: option.role,
          label: t(`common.roles.${option.role}`),
        }))}
        value={role}
        onChange={selectRole}
      />
      {roleOption?.permissions.map((permission) => (
        <SwitchRow
          key={permission}
          label={t(`users.permissions.${permission}.label`)}
          description={t(`users.permissions.${permission}.description`)}
          value={permissions.includes(permission)}
          onChange={(isGranted) =>
            setGrants(applyPermission(values, roleOption, permission, isGranted))
          }
        />
      ))}
      <MultiChipGroup
        label={t('users.fields.locationIds')}
        error={errors.locationIds?.message}
        options={options.locations.map(({ id, name }) => ({ value: id, label: name }))}
        value={locationIds}
        onChange={(ids) => setGrants({ locationIds: [...ids].sort() })}
      />
      <MultiChipGroup<Screen>
        label={t('users.fields.screens')}
        error={errors.screens?.message}
        options={offeredScreens.map(toScreenOption)}
        value={screens}
        onChange={(nextScreens) => setGrants(applyScreens(values, nextScreens))}
      />
      <SelectField<string>
        label={t('users.fields.homeScreen')}
        placeholder={t('users.homeScreen.placeholder')}
        hint={t('users.homeScreen.hint')}
        error={errors.homeScreen?.message}
        options={getGrantedScreens(values).map(toScreenOption)}
        disabled={screens.length === 0}
        value={homeScreen}
        onChange={(screen) => setGrants({ homeScreen: screen })}
      />
    </>
  );
}

/** Names the invalid fields beside the primary button, since they may be scrolled out of view. */
export function InvalidFieldsNotice() {
  const { t } = useTranslation();
  const { errors } = useFormState<GrantValues & { email: string }>();
  const labels = (['email', ...FIELD_NAMES] as const)
    .filter((name) => errors[name])
    .map((name) => t(`users.fields.${name}`));

  if (labels.length === 0) return null;
  return <FieldError message={t('users.invalidFields', { fields: labels.join(', ') })} />;
}
