import type {en} from './en';

export const tr: typeof en = {
  title: 'Pazaryeri iadeleri',
  waiting_one: 'Bekleyen bir pazaryeri iadesi',
  waiting_other: 'Bekleyen {{count}} pazaryeri iadesi',
  search: 'Sipariş no ya da kargo barkodu',
  open: 'Bekleyen',
  ended: 'Sonuçlanan',
  empty: 'Burada talep yok. Yenileri her eşitlemede gelir.',
  name: '{{marketplace}} siparişi {{number}}',
  types: {refund: 'İade', exchange: 'Değişim', other: 'Ürünsüz talep'},
  status: {
    expected: 'Bekleniyor',
    received: 'Teslim alındı',
    outdated: 'Sonradan değişti',
    closed: 'Kaldırıldı',
    withdrawn: 'Ret ya da iptal',
  },
  claimedAt: 'Talep tarihi',
  answerBy: 'Son yanıt',
  damaged: '{{goods}}: hasarlı ya da eksik adet',
  effect: {
    refund: 'Tamamı iade olarak işlenir; sağlam olanlar stoğa döner.',
    exchange:
      'Sağlam olanlar stoğa döner. Değişime giden adetler için iade tutarı işlenmez.',
  },
  inPanel: 'Talebi satıcı panelinden onaylayın ya da reddedin.',
  earlier:
    'Bu siparişten daha önce ürün geri alınmış. Aynı ürünlerse talebi listeden kaldırın.',
  outdated:
    'Siz teslim aldıktan sonra talep pazaryerinde reddedildi ya da değişti. İadeyi ve stoğu düzeltip talebi listeden kaldırın.',
  receive: 'Teslim al',
  received: 'Ürünler teslim alındı.',
  close: 'Talebi listeden kaldır',
  openOrder: 'Siparişi aç',
  show: 'Talebi aç',
};
