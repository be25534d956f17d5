import {BACKUP_FAULTS} from '@erp/domain';
import {Column, KeyValue, Notice, ScrollScreen, Section, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {FORM_WIDTH, useFormat, useT} from '../../../shared';
import {Answered} from '../components/Answered';
import {useBackupState} from '../data/server';

export function BackupsScreen(): ReactElement {
  const t = useT('restores');
  const format = useFormat();
  return (
    <ScrollScreen maxWidth={FORM_WIDTH}>
      <Section title={t('backups.daily')}>
        <Answered answer={useBackupState()}>
          {({lastGoodAt, failure}) => (
            <Column gap="md">
              {failure && (
                <Notice
                  tone="error"
                  title={t('backups.failedAt', {
                    time: format.dateTime(failure.at),
                  })}
                  message={format.wording(BACKUP_FAULTS[failure.fault])}
                />
              )}
              <KeyValue
                testID="last-backup"
                label={t('backups.lastGood')}
                value={
                  lastGoodAt
                    ? format.dateTime(lastGoodAt)
                    : t('backups.noneYet')
                }
              />
            </Column>
          )}
        </Answered>
        <Text variant="caption">{t('backups.hint')}</Text>
      </Section>
    </ScrollScreen>
  );
}
