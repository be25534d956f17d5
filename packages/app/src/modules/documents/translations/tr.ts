import type {en} from './en';

export const tr: typeof en = {
  title: 'Belge',
  pages: '{{name}} sayfaları',
  download: 'İndir',
  stale: 'Bağlantı yok. Bu kopya {{time}} tarihlidir, güncel olmayabilir.',
  outdated:
    'Belge, {{time}} tarihli bu kopyadan sonra değişti. Yenisi için internete bağlanın.',
  unshown:
    'Sayfalar burada gösterilemiyor. Dosyayı indirebilir ya da paylaşabilirsiniz.',
};
