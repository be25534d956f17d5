import type {RestoreReview, Workspace} from '../accounts';
import {field, load, revise, wrongState, type RuleContext} from '../core';
import {
  CREDENTIALS_LOST,
  noteProgress,
  type Integration,
} from '../integrations';
import {raiseSeries, type CountingContext} from '../numbering';
import {MARKETPLACES} from '../orders';

function integrationsOf({records}: RuleContext): Promise<Integration[]> {
  return records.find('integrations', 'marketplace', MARKETPLACES);
}

/** The server's doing, so it leaves the workspace's version alone. */
async function putReview(
  {records, workspace}: RuleContext,
  review: RestoreReview | null,
): Promise<Workspace> {
  const current = await load(records, 'workspaces', workspace.id);
  return records.put('workspaces', {...current, review, wasRestored: true});
}

/** Whatever stock the backup says a marketplace has, it has had others since. */
async function pauseMarketplaces(context: RuleContext): Promise<void> {
  const {records} = context;
  for (const integration of await integrationsOf(context)) {
    records.put(
      'integrations',
      revise(context, integration, {enabled: false, awaitsPull: true}),
    );
  }
  for (const listing of await records.find(
    'listings',
    'marketplace',
    MARKETPLACES,
  )) {
    records.put('listings', {...listing, pushedQty: null});
  }
}

export async function openReview(
  context: RuleContext,
  {cause, backupAt}: Pick<RestoreReview, 'cause' | 'backupAt'>,
): Promise<void> {
  await putReview(context, {
    code: context.newId().slice(-4).toUpperCase(),
    cause,
    backupAt,
    noticedAt: context.now,
    gatewayAskedAt: null,
  });
  if (cause !== 'lateDevice') {
    await pauseMarketplaces(context);
  }
}

/** After a restore without the key that sealed them. */
export async function askForCredentialsAgain(
  context: RuleContext,
): Promise<void> {
  const {records, workspace} = context;
  for (const integration of await integrationsOf(context)) {
    noteProgress(
      context,
      {...integration, needsCredentials: true},
      {syncError: CREDENTIALS_LOST},
    );
  }
  for (const profile of await records.get('eInvoiceProfiles', [workspace.id])) {
    records.put(
      'eInvoiceProfiles',
      revise(context, profile, {hasApiKey: false}),
    );
  }
}

/** Raises the legal series to the last counts that the e-invoice gateway has. */
export async function takeGatewayCounts(
  context: CountingContext,
  counts: Array<{series: string; count: number}>,
): Promise<void> {
  for (const {series, count} of counts) {
    await raiseSeries(context, series, {userId: null, name: '', count});
  }
  const {review} = context.workspace;
  if (review) {
    await putReview(context, {...review, gatewayAskedAt: context.now});
  }
}

export const finishReviewSchema = field.shape({
  /** The code of the review that the owner saw. */
  code: field.text(),
  /** The owner has checked the legal numbers some other way. */
  withoutGateway: field.flag(),
});

export async function finishReview(
  context: RuleContext,
  {code, withoutGateway}: {code?: string; withoutGateway?: boolean},
  hasGateway: boolean,
): Promise<Workspace> {
  const {records, workspace} = context;
  const {review} = workspace;
  if (!review) {
    return workspace;
  }
  if (code && code !== review.code) {
    throw wrongState({
      en: 'The server has been restored again. Go through the review once more',
      tr: 'Sunucu yeniden geri yüklendi. İncelemeyi baştan gözden geçirin',
    });
  }
  const [profile] = await records.get('eInvoiceProfiles', [workspace.id]);
  if (hasGateway && profile && !review.gatewayAskedAt && !withoutGateway) {
    throw wrongState({
      en: 'Ask the e-invoice provider for its last numbers first',
      tr: 'Önce entegratörden son numaraları sorgulayın',
    });
  }
  return putReview(context, null);
}
