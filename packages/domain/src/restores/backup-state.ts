import type {Instant, Wording} from '../core';

export type BackupFault = 'damaged' | 'noSpace' | 'other';

export interface BackupState {
  lastGoodAt: Instant | null;
  /** The latest try, if it failed. */
  failure: {at: Instant; fault: BackupFault} | null;
}

export const BACKUP_FAULTS: Record<BackupFault, Wording> = {
  damaged: {
    en: "The server's database is damaged, so it cannot be backed up. The earlier backups are kept. Tell whoever runs the server today.",
    tr: 'Sunucunun veritabanı bozuk olduğu için yedeklenemiyor. Önceki yedekler saklanıyor. Sunucuyu yöneten kişiye bugün haber verin.',
  },
  noSpace: {
    en: "The server's disk has too little space for a backup. Ask whoever runs the server to free some.",
    tr: 'Sunucunun diskinde yedek için yeterli yer yok. Sunucuyu yöneten kişiden yer açmasını isteyin.',
  },
  other: {
    en: 'The backup could not be written. Ask whoever runs the server to look at its log.',
    tr: 'Yedek yazılamadı. Sunucuyu yöneten kişiden sunucu günlüğüne bakmasını isteyin.',
  },
};
