import {ROLES, type Role} from '@erp/domain';
import {FieldFrame, RadioList, type Tone} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormField, useT} from '../../../shared';

export const ROLE_TONES: Record<Role, Tone> = {
  owner: 'primary',
  sales: 'success',
  purchasing: 'info',
  viewer: 'neutral',
};

/** The form's `role`, with what each one may do. */
export function RoleField(): ReactElement {
  const t = useT('accounts');
  const {value, onChange, error} = useFormField<Role>('role');
  return (
    <FieldFrame label={t('fields.role')} error={error}>
      <RadioList
        label={t('fields.role')}
        value={value}
        onChange={onChange}
        options={ROLES.map(role => ({
          value: role,
          label: t(`roles.${role}`),
          description: t(`roleDetails.${role}`),
        }))}
      />
    </FieldFrame>
  );
}
