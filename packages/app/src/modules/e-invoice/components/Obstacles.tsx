import type {EInvoiceObstacle} from '@erp/domain';
import {Button, Column, Icon, Row, Text} from '@erp/ui';
import {compact, uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useWorkspace} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';

/** Every reason why sending is off, and a way to each form that puts one right. */
export function Obstacles({
  obstacles,
  contactId,
}: {
  obstacles: EInvoiceObstacle[];
  contactId: string;
}): ReactElement {
  const t = useT('eInvoice');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const {may} = useWorkspace();
  const open = {
    contact: () => navigate('ContactForm', {id: contactId, after: 'back'}),
    profile: () => navigate('EInvoiceProfile'),
    workspace: () => navigate('WorkspaceDetails'),
  };
  const places = uniq(compact(obstacles.map(({fixIn}) => fixIn)));
  const allowed = places.filter(place =>
    may(place === 'contact' ? 'editContacts' : 'administer'),
  );
  return (
    <Column gap="sm" testID="e-invoice-obstacles">
      <Text variant="label" bold>
        {t('cannotSend')}
      </Text>
      {obstacles.map(({wording}) => (
        <Row key={wording.en} align="flex-start">
          <Icon name="alert-outline" size={18} tone="caution" />
          <Text variant="caption" tone="plain" style={styles.reason}>
            {format.wording(wording)}
          </Text>
        </Row>
      ))}
      {allowed.length < places.length && (
        <Text variant="caption">{t('askOwner')}</Text>
      )}
      {allowed.length > 0 && (
        <Row wrap>
          {allowed.map(place => (
            <Button
              key={place}
              compact
              variant="outlined"
              label={t(`fix.${place}`)}
              onPress={open[place]}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({reason: {flex: 1}});
