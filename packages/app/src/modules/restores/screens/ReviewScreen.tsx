import type {RestoreReview} from '@erp/domain';
import {
  Button,
  EmptyState,
  KeyValue,
  Notice,
  Screen,
  ScrollScreen,
  Section,
  showToast,
  Text,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useWorkspace, withRetryToast} from '../../../data';
import {FORM_WIDTH, useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {AccessStep} from '../components/AccessStep';
import {ConnectionsStep} from '../components/ConnectionsStep';
import {GatewayCheck} from '../components/GatewayCheck';
import {LostNumbers} from '../components/LostNumbers';
import {SeriesRows} from '../components/SeriesRows';
import {useGatewayProfile} from '../data/connections';
import {useServerWrite} from '../data/server';

function Review({review}: {review: RestoreReview}): ReactElement {
  const t = useT('restores');
  const format = useFormat();
  const write = useServerWrite();
  const profile = useGatewayProfile();
  const [withoutGateway, setWithoutGateway] = useState(false);
  const {code, cause, backupAt, noticedAt, gatewayAskedAt} = review;
  const awaitsGateway = profile !== null && !gatewayAskedAt && !withoutGateway;

  async function finish(): Promise<void> {
    await write('POST', '/restore-review/finish', {code, withoutGateway});
    showToast({message: t('review.finished')});
  }

  // The button ends the page and is no footer, so that every step is passed on the way to it.
  return (
    <ScrollScreen maxWidth={FORM_WIDTH}>
      <Section title={t('review.whatHappened')}>
        <Text>{t(`review.causes.${cause}`)}</Text>
        {backupAt ? (
          <KeyValue
            label={t('review.backupAt')}
            value={format.dateTime(backupAt)}
          />
        ) : (
          <KeyValue
            label={t('review.noticedAt')}
            value={format.dateTime(noticedAt)}
          />
        )}
        <Notice message={t('review.held')} />
      </Section>
      <AccessStep />
      <Section title={t('review.numbers')}>
        <Text variant="caption">{t('review.numbersHint')}</Text>
        <SeriesRows />
        {profile && (
          <GatewayCheck
            profile={profile}
            isAsked={gatewayAskedAt !== null}
            isVouched={withoutGateway}
            onVouch={setWithoutGateway}
          />
        )}
      </Section>
      <LostNumbers />
      <ConnectionsStep />
      <Notice
        tone="caution"
        message={t(awaitsGateway ? 'review.askFirst' : 'review.trial')}
      />
      <Button
        icon="check"
        label={t('review.finish')}
        disabled={awaitsGateway}
        onPress={() => withRetryToast(finish)}
      />
    </ScrollScreen>
  );
}

export function ReviewScreen(): ReactElement {
  const t = useT('restores');
  const {navigate} = useAppNavigation();
  const {review} = useWorkspace().workspace;
  return review ? (
    <Review key={review.code} review={review} />
  ) : (
    <Screen>
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        message={t('review.none')}
        detail={t('review.noneDetail')}
        action={{
          label: t('titles.numbering'),
          onPress: () => navigate('Numbering'),
        }}
      />
    </Screen>
  );
}
