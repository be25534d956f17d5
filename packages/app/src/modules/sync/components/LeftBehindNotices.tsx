import {isEdit, type LeftBehind, type PendingChange} from '@erp/client';
import {contentOf, FIELDS, keepMine, type Content} from '@erp/domain';
import {
  Button,
  Column,
  ConfirmSheet,
  Notice,
  Sheet,
  showToast,
  Text,
} from '@erp/ui';
import Clipboard from '@react-native-clipboard/clipboard';
import {isPlainObject, omit} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useSession, withRetryToast} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {ownNameOf} from '../data/records';
import {useSyncWords} from '../data/wording';

const BOOKKEEPING = /^(id|kind|at|baseVersion)$|Id$/;

/** Each change as a heading and lines, with enough for a colleague to enter it again. */
function useWrittenOut({workspace, changes, names}: LeftBehind): string[][] {
  const words = useSyncWords(workspace);
  const format = useFormat(workspace);

  function linesOf(change: PendingChange, fields: Content): string[] {
    return Object.entries(fields).flatMap(([name, value]) => {
      if (!FIELDS[name] || value === undefined) return [];
      if (Array.isArray(value))
        return value.flatMap((part: unknown) =>
          isPlainObject(part) && part.id ? partLine(change, part) : [],
        );
      if (!value && !isEdit(change.command)) return [];
      const named = names.get(String(value));
      if (BOOKKEEPING.test(name) && (!named || name === 'id')) return [];
      const said = named ?? words.value(change.entity, name, value);
      return `${words.field(name)}: ${said}`;
    });
  }

  function partLine(change: PendingChange, part: Content): string {
    const name = names.get(String(part.variantId)) ?? ownNameOf(part);
    const fields = linesOf(change, omit(part, ['variantId', 'options']));
    return [name, ...fields].filter(Boolean).join(' · ');
  }

  return changes.map(change => {
    const {command, entity, base, payload} = change;
    const seen = base && isEdit(command) && contentOf(entity, base);
    return [
      [words.title(change), change.label].filter(Boolean).join(' · '),
      format.dateTime(change.createdAt),
      ...linesOf(change, seen ? keepMine(seen, payload, seen) : payload),
    ];
  });
}

function LeftBehindSheet({
  left,
  onClose,
}: {
  left: LeftBehind;
  onClose(): void;
}): ReactElement {
  const t = useT('sync');
  const {discardLeftBehind} = useSession();
  const [isDiscarding, setDiscarding] = useState(false);
  const written = useWrittenOut(left);
  function copy(): void {
    Clipboard.setString(written.map(lines => lines.join('\n')).join('\n\n'));
    showToast({message: t('common:copied')});
  }
  return (
    <Sheet
      title={t('leftBehind.title')}
      subtitle={left.workspace?.name}
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            variant="outlined"
            tone="error"
            label={t('leftBehind.discard')}
            onPress={() => setDiscarding(true)}
          />
          <Button
            grow
            icon="content-copy"
            label={t('common:copy')}
            onPress={copy}
          />
        </>
      }
    >
      <Text variant="caption">{t('leftBehind.advice')}</Text>
      {written.map(([heading, time, ...lines], index) => (
        <Column key={index} gap="none" testID="left-change">
          <Text bold>{heading}</Text>
          <Text variant="caption">{time}</Text>
          {lines.length > 0 && <Text>{lines.join('\n')}</Text>}
        </Column>
      ))}
      <ConfirmSheet
        visible={isDiscarding}
        tone="error"
        title={t('leftBehind.discardTitle')}
        message={t('leftBehind.discardMessage')}
        confirmLabel={t('leftBehind.discard')}
        onConfirm={() => withRetryToast(() => discardLeftBehind(left))}
        onClose={() => setDiscarding(false)}
      />
    </Sheet>
  );
}

/** Tells a removed member what never reached the server. */
export function LeftBehindNotices(): ReactElement {
  const t = useT('sync');
  const {leftBehind} = useSession();
  const [openFile, setOpenFile] = useState<string>();
  const open = leftBehind.find(({file}) => file === openFile);
  return (
    <>
      {leftBehind.map(({file, workspace, changes}) => (
        <Notice
          key={file}
          tone="error"
          title={workspace?.name}
          message={t('leftBehind.notice', {count: changes.length})}
          action={{
            label: t('refused.review'),
            onPress: () => setOpenFile(file),
          }}
        />
      ))}
      {open && (
        <LeftBehindSheet left={open} onClose={() => setOpenFile(undefined)} />
      )}
    </>
  );
}
