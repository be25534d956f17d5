import {claimsOfOrder, openClaimCount} from '@erp/client';
import {isOpenClaim, type Claim, type Order} from '@erp/domain';
import {Card, ListRow, Notice} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLocalQuery} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {CLAIM_TONES, goodsOf, typeOf} from '../data/wording';
import {ClaimSheet} from './ClaimSheet';

export function OpenClaimsCard(): ReactElement | null {
  const t = useT('claims');
  const {navigate} = useAppNavigation();
  const count = useLocalQuery(openClaimCount, null).data;
  return count ? (
    <Card tone="progress">
      <ListRow
        tone="progress"
        icon="keyboard-return"
        title={t('waiting', {count})}
        onPress={() => navigate('Claims')}
      />
    </Card>
  ) : null;
}

/** For an order's screen: the claims on it that still wait. */
export function OrderClaims({order}: {order: Order}): ReactElement {
  const t = useT('claims');
  const [opened, setOpened] = useState<Claim>();
  const claims = useLocalQuery(claimsOfOrder, order.id).data ?? [];
  return (
    <>
      {claims.filter(isOpenClaim).map(claim => (
        <Notice
          key={claim.id}
          icon="keyboard-return"
          tone={CLAIM_TONES[claim.status]}
          title={`${t(`types.${typeOf(claim)}`)} · ${t(`status.${claim.status}`)}`}
          message={claim.lines.map(line => goodsOf(line, order)).join(', ')}
          action={{label: t('show'), onPress: () => setOpened(claim)}}
        />
      ))}
      {opened && (
        <ClaimSheet
          claim={opened}
          order={order}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
