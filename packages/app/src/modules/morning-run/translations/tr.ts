import type {en} from './en';

export const tr: typeof en = {
  empty: 'Paketlenecek sipariş yok.',
  emptyDetail: 'Yeni pazaryeri siparişleri buraya kendiliğinden gelir.',
  shipBy: 'Son kargolama',
  due: 'En geç {{time}}',
  late: 'Gecikti: {{time}}',
  buyer: 'Alıcı',
  goods: 'Ürünler',
  toInvoice: 'Faturalanacak',
  problem: 'Sorun var',
  actions: {
    dispatch: 'Sevk et ve faturala',
    pickList: 'Toplama listesi',
    labels: 'Etiket',
  },
  unlabelled_one: 'Bir siparişin etiketi yok',
  unlabelled_other: '{{count}} siparişin etiketi yok',
  check: {
    field: 'Kontrol: etiket ya da ürün okut',
    begun: 'Eksik okutuldu',
    checked: 'Kontrol edildi',
    progress: '{{done}}/{{all}} kontrol edildi. Yalnızca bunlar sevk edilir.',
    end: 'Kontrolü bırak',
    opened: '{{name}}: şimdi şunları okutun: {{goods}}',
    counted: '{{name}} için kalan: {{goods}}',
    complete: '{{name}}: paket tamam',
    unwanted: 'Bekleyen siparişlerde eksik {{item}} yok',
    notChecked: 'Paketinin kontrolü tamamlanmadı.',
  },
};
