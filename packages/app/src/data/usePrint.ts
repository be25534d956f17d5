import type {Remote} from '@erp/client';
import {Platform} from 'react-native';
import {files} from '../device';
import {useStore} from './workspace';

/** Hands over a PDF that the server makes. */
export function usePrint(): (
  ...request: Parameters<Remote['download']>
) => Promise<void> {
  const store = useStore();
  return async (...request) => {
    // The server draws it, so it would lack what is still in the queue.
    if ((await store.countUnsent()) > 0) await store.syncer.sync();
    const pdf = await store.remote.download(...request);
    const file = {...pdf, name: pdf.name ?? 'documents.pdf'};
    // A phone prints from its share sheet.
    await (Platform.OS === 'web' ? files.save(file) : files.share(file));
  };
}
