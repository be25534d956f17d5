import type {en} from './en';

export const tr: typeof en = {
  title: 'Entegrasyonlar',
  settingsHint: 'Trendyol ve Hepsiburada',
  pitch:
    'Siparişler kendiliğinden gelir ve stok ayırır; satılabilir stoğunuz pazaryerine gönderilir.',
  state: {
    off: 'Bağlı değil',
    on: 'Bağlı',
    paused: 'Duraklatıldı',
    failing: 'Hata var',
  },
  connect: 'Bağla',
  connectTo: '{{name}} hesabını bağla',
  sellerId: {marketplaceA: 'Satıcı ID', marketplaceB: 'Mağaza ID'},
  fields: {
    apiKey: 'API anahtarı',
    apiSecret: 'API gizli anahtarı',
    serviceKey: 'Servis anahtarı',
    integratorName: 'Entegratör adı',
  },
  whereToFind: {
    marketplaceA:
      'Bu bilgileri Trendyol satıcı panelinde, hesabınızın entegrasyon bilgileri altında bulabilirsiniz.',
    marketplaceB:
      'Bu bilgileri Hepsiburada satıcı panelinde, entegrasyon bilgileri altında bulabilirsiniz. Entegratör adını orada yetkilendirildiği gibi, aynen yazın.',
  },
  keptSafe:
    'Bilgiler şimdi doğrulanır, sunucuda şifreli saklanır ve bir daha gösterilmez.',
  renew: 'Erişim bilgilerini değiştir',
  lastSync: 'Son eşitleme',
  never: 'Henüz yapılmadı',
  autoSync: 'Otomatik eşitleme',
  autoSyncHint: 'Siparişler 15 dakikada bir, stok değiştikçe',
  syncNow: 'Şimdi eşitle',
  synced: '{{name}} siparişleri güncel.',
  stillSyncing:
    'Alınacak çok sipariş var. Arka planda gelmeye devam edecekler.',
  syncFailed: 'Son eşitlemede sorun çıktı',
  stockRefused: 'Stok kabul edilmedi',
  stockRefusedHint:
    'Bunları satıcı panelinde düzeltin, ardından yeniden göndermek için eşitleyin.',
  andMore: '{{count}} tane daha',
  disconnect: 'Bağlantıyı kaldır',
  disconnectTitle: '{{name}} bağlantısı kaldırılsın mı?',
  disconnectMessage:
    'Sipariş alımı ve stok gönderimi durur. Alınmış siparişler kalır; erişim bilgileri ve ürün eşleştirmeleriniz silinir.',
  attention: 'İlgilenmeniz gereken siparişler',
  needsMapping: 'Eşleştirme gerekli',
  order: {
    title: '{{name}} siparişi {{number}}',
    oneWay:
      'Burada yapılan sevk, iptal ve faturalama {{name}} tarafına iletilmez; satıcı panelinde de yapın.',
    cancelWarning:
      'Bu işlem siparişi {{name}} tarafında iptal etmez. Orada da iptal edin; yoksa alıcı beklemeye devam eder.',
  },
  flags: {
    cancelled: {
      title: '{{name}} tarafında iptal edildi',
      message:
        'Sipariş burada sevk edilmişti. Mallar geri geldiğinde faturasını ve bu siparişi iptal edin.',
    },
    split: {
      title: '{{name}} tarafında bölündü',
      message:
        'Sipariş burada sevk edildiği için yeni paketleri bekletiliyor. Bu siparişi iptal ederseniz sonraki eşitlemede gelirler.',
    },
    changed: {
      title: '{{name}} tarafında değişti',
      message:
        'Burada sevk edildikten sonra satırları değişti. İkisini karşılaştırıp stoğu ve faturayı düzeltin.',
    },
    returned: {
      title: '{{name}}: iade edildi ya da teslim edilemedi',
      message:
        'Stok değişmedi. Mallar geri geldiğinde bu siparişi iptal edin ya da stoğu düzeltin.',
    },
    shipped: {
      title: '{{name}} tarafında kargoya verildi',
      message:
        'Sipariş burada iptal edildiği için malları hâlâ stokta görünüyor. Satışı yeniden girin ya da stoğu düzeltin.',
    },
  },
  clearFlag: 'İlgilenildi olarak işaretle',
  mapping: {
    message_one:
      'Bir satır hiçbir ürününüzle eşleşmedi. Ürünü seçtiğinizde sipariş sevk edilebilir.',
    message_other:
      '{{count}} satır hiçbir ürününüzle eşleşmedi. Ürünleri seçtiğinizde sipariş sevk edilebilir.',
    start: 'Ürünü seç',
    section: 'Ürün eşleştirme',
    title: 'Bu hangi ürün?',
    search: 'Ad, stok kodu ya da barkodla ara',
    noProducts: 'Henüz ürün yok. Önce bu ürünü Ürünler sekmesinden ekleyin.',
    confirmTitle: 'Bu ürünle eşleştirilsin mi?',
    remembered:
      'Bu ürünün diğer {{name}} siparişleri de aynı şekilde eşleştirilir ve stoğu {{name}} tarafına gönderilir.',
    yours: 'Sizin ürününüz',
    confirm: 'Eşleştir',
    done: '{{item}} ile eşleştirildi',
  },
  demo: 'Demo: örnek veriler, saklanmaz',
};
