import {IconButton, VERBATIM} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useSession} from '../../../data';
import {FormTextField, ScanSheet, useFormField, useT} from '../../../shared';

/** `own` lets the device fill in the user's saved address. */
export function EmailField({
  own = true,
  autoFocus,
}: {
  own?: boolean;
  autoFocus?: boolean;
}): ReactElement {
  const t = useT('accounts');
  return (
    <FormTextField
      {...VERBATIM}
      name="email"
      label={t('fields.email')}
      inputMode="email"
      autoComplete={own ? 'username' : 'off'}
      autoFocus={autoFocus}
    />
  );
}

export function PasswordField({
  name = 'password',
  label,
  isNew,
}: {
  name?: string;
  label: string;
  isNew?: boolean;
}): ReactElement {
  const t = useT('accounts');
  const [shown, setShown] = useState(false);
  return (
    <FormTextField
      {...VERBATIM}
      name={name}
      label={label}
      hint={isNew ? t('fields.passwordHint') : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}

export function DisplayNameField(): ReactElement {
  const t = useT('accounts');
  return (
    <FormTextField
      name="displayName"
      label={t('fields.displayName')}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}

export function InviteCodeField(): ReactElement {
  const t = useT('accounts');
  return (
    <FormTextField
      {...VERBATIM}
      name="inviteCode"
      label={t('fields.inviteCode')}
      autoCapitalize="characters"
    />
  );
}

/** Only on phones: in a browser the server is the one that served the page. */
export function ServerField(): ReactElement | null {
  const t = useT('accounts');
  const {onChange} = useFormField<string>('server');
  const [scanning, setScanning] = useState(false);
  if (!useSession().asksForServer) return null;
  return (
    <>
      <FormTextField
        {...VERBATIM}
        name="server"
        label={t('fields.server')}
        hint={t('fields.serverHint')}
        placeholder="erp.example.com"
        inputMode="url"
        trailing={
          <IconButton
            icon="qrcode-scan"
            tone="primary"
            label={t('fields.scanServer')}
            onPress={() => setScanning(true)}
          />
        }
      />
      <ScanSheet
        visible={scanning}
        title={t('fields.scanServer')}
        onClose={() => setScanning(false)}
        onScan={address => {
          setScanning(false);
          onChange(address);
        }}
      />
    </>
  );
}
