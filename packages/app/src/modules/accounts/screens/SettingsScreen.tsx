import {
  Button,
  Column,
  KeyValue,
  ListRow,
  ScrollScreen,
  Section,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {useWorkspace} from '../../../data';
import {FORM_WIDTH, useFormat, useT, useText} from '../../../shared';
import {useAppNavigation, useRegistry} from '../../../shell';
import {AccountCard} from '../components/AccountCard';
import {DeviceSettings} from '../components/DeviceSettings';
import {useSignOut} from '../components/useSignOut';

export function SettingsScreen(): ReactElement {
  const t = useT('accounts');
  const text = useText();
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const {workspace, may} = useWorkspace();
  const {signOut, sheet} = useSignOut();
  const isOwner = may('administer');
  const entries = useRegistry().screens.filter(
    screen => isOwner || !screen.ownerOnly,
  );
  return (
    <ScrollScreen maxWidth={FORM_WIDTH}>
      <AccountCard />
      <DeviceSettings />
      <Section title={workspace.name}>
        {!isOwner && (
          <Column gap="sm">
            {workspace.taxNumber && (
              <KeyValue
                label={t('fields.taxNumber')}
                value={workspace.taxNumber}
              />
            )}
            <KeyValue label={t('fields.currency')} value={workspace.currency} />
            <KeyValue
              label={t('fields.defaultVat')}
              value={format.percent(workspace.defaultVat)}
            />
          </Column>
        )}
        <Column gap="xs">
          {entries.map(
            ({name, title, settings}) =>
              settings && (
                <ListRow
                  key={name}
                  icon={settings.icon}
                  title={text(title)}
                  subtitle={settings.description && text(settings.description)}
                  onPress={() => navigate(name, {})}
                />
              ),
          )}
          <ListRow
            icon="swap-horizontal"
            title={t('settings.switchWorkspace')}
            onPress={() => navigate('Workspaces')}
          />
        </Column>
      </Section>
      <Button
        variant="outlined"
        tone="error"
        icon="logout"
        label={t('signOut.action')}
        onPress={signOut}
      />
      {sheet}
    </ScrollScreen>
  );
}
