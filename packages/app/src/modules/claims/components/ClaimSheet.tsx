import {
  isOpenClaim,
  MARKETPLACE_NAMES,
  receiptObstacle,
  receiveClaim,
  type Claim,
  type Order,
} from '@erp/domain';
import {Button, KeyValue, Notice, Row, showToast, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useRun, useWorkspace, withRetryToast} from '../../../data';
import {
  Form,
  FormDecimalField,
  FormError,
  FormSheet,
  SubmitButton,
  useForm,
  useFormat,
  useT,
} from '../../../shared';
import {goodsOf, typeOf} from '../data/wording';

export function ClaimSheet({
  claim,
  order,
  onOpenOrder,
  onClose,
}: {
  claim: Claim;
  order: Order | undefined;
  onOpenOrder?: () => void;
  onClose: () => void;
}): ReactElement {
  const t = useT('claims');
  const format = useFormat();
  const run = useRun();
  const mayAct = useWorkspace().may('salesInvoices');
  const obstacle = receiptObstacle(claim, order);
  const canReceive = mayAct && !obstacle;
  const seen = {id: claim.id, baseVersion: claim.version};
  const type = typeOf(claim);
  const form = useForm({
    schema: receiveClaim.schema,
    initialValues: {
      damaged: claim.lines.map(({externalId}) => ({externalId, qty: '0'})),
    },
    toInput: ({damaged}) => ({
      ...seen,
      date: format.today(),
      damaged: damaged.map(line => ({...line, qty: line.qty || '0'})),
    }),
    async onSubmit(input) {
      await run('receiveClaim', input);
      onClose();
      showToast({message: t('received')});
    },
  });
  return (
    <Form form={form}>
      <FormSheet
        title={`${t(`types.${type}`)} · ${t(`status.${claim.status}`)}`}
        subtitle={t('name', {
          marketplace: MARKETPLACE_NAMES[claim.marketplace],
          number: claim.orderNumber,
        })}
        onClose={onClose}
        footer={canReceive && <SubmitButton grow label={t('receive')} />}
      >
        <FormError />
        {claim.reason ? <Text selectable>{claim.reason}</Text> : null}
        <KeyValue
          label={t('claimedAt')}
          value={format.dateTime(claim.claimedAt)}
        />
        {claim.answerBy ? (
          <KeyValue
            label={t('answerBy')}
            value={format.dateTime(claim.answerBy)}
          />
        ) : null}
        {claim.lines.map((line, at) =>
          canReceive ? (
            <FormDecimalField
              key={line.externalId}
              name={`damaged[${at}].qty`}
              label={t('damaged', {goods: goodsOf(line, order)})}
            />
          ) : (
            <Text key={line.externalId} bold>
              {goodsOf(line, order)}
            </Text>
          ),
        )}
        {claim.status === 'outdated' && (
          <Notice tone="error" message={t('outdated')} />
        )}
        {claim.status === 'expected' && obstacle && (
          <Notice tone="caution" message={format.wording(obstacle)} />
        )}
        {canReceive &&
          order?.timeline.some(
            event => event.type === 'returned' || event.type === 'takenBack',
          ) && <Notice tone="caution" message={t('earlier')} />}
        {canReceive && type !== 'other' && (
          <Text variant="caption">{`${t(`effect.${type}`)} ${t('inPanel')}`}</Text>
        )}
        <Row wrap justify="space-between">
          {order && onOpenOrder && (
            <Button
              compact
              variant="text"
              label={t('openOrder')}
              onPress={onOpenOrder}
            />
          )}
          {mayAct && isOpenClaim(claim) && (
            <Button
              compact
              variant="text"
              label={t('close')}
              onPress={() =>
                withRetryToast(() => run('closeClaim', seen).then(onClose))
              }
            />
          )}
        </Row>
      </FormSheet>
    </Form>
  );
}
