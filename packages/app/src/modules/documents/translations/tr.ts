import type {en} from './en';

export const tr: typeof en = {
  title: 'Belge',
  pages: '{{name}} sayfaları',
  download: 'İndir',
  stale: 'Bağlantı yok. Bu kopya {{time}} tarihlidir, güncel olmayabilir.',
  unshown:
    'Sayfalar burada gösterilemiyor. Dosyayı indirebilir ya da paylaşabilirsiniz.',
};
