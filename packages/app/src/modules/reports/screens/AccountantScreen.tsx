import {ORDER_KINDS, type VatReport} from '@erp/domain';
import {ScrollScreen} from '@erp/ui';
import type {ReactElement} from 'react';
import {useServerQuery} from '../../../data';
import type {ScreenProps} from '../../../shell';
import {DownloadBar} from '../components/DownloadBar';
import {ServerFigures} from '../components/ServerFigures';
import {UnbilledNotices} from '../components/UnbilledNotices';
import {useReportRange} from '../components/useReportRange';
import {VatSections} from '../components/VatSections';

export function AccountantScreen({
  params,
}: ScreenProps<'Accountant'>): ReactElement {
  const {range, isValid, panel} = useReportRange(params, 'lastMonth');
  const answer = useServerQuery<VatReport>(
    '/reports/vat',
    {...range},
    {enabled: isValid, reads: ['invoices', 'returns']},
  );
  return (
    <ScrollScreen
      onRefresh={async () => answer.retry()}
      header={panel}
      footer={isValid && <DownloadBar range={range} />}
    >
      {isValid &&
        ORDER_KINDS.map(kind => (
          <UnbilledNotices key={kind} {...{kind, range}} />
        ))}
      {isValid && (
        <ServerFigures answer={answer}>
          {report => <VatSections report={report} />}
        </ServerFigures>
      )}
    </ScrollScreen>
  );
}
