import {isLive, itemName, type Item} from '@erp/domain';
import {Badge, Button, Row} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {RestoreItemSheet} from '../../catalog';

function Mark({item}: {item: Item}): ReactElement {
  const t = useT();
  const {may} = useWorkspace();
  const [restoring, setRestoring] = useState(false);
  return (
    <Row wrap>
      <Badge tone="caution" icon="archive-outline" label={t('archived')} />
      {may('editProducts') && (
        <Button
          compact
          variant="text"
          label={t('restore')}
          aria-label={`${t('restore')}: ${itemName(item)}`}
          onPress={() => setRestoring(true)}
        />
      )}
      {restoring && (
        <RestoreItemSheet item={item} onClose={() => setRestoring(false)} />
      )}
    </Row>
  );
}

/** Says on a line that its variant or product is archived, if it is. */
export function ArchivedMark({item}: {item: Item}): ReactElement | null {
  return isLive(item) ? null : <Mark item={item} />;
}
