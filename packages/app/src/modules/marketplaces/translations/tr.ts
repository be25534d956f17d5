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
  claimsFailed: 'İade talepleri okunamadı',
  stockRefused: 'Stok kabul edilmedi',
  stockRefusedHint:
    'Bunları satıcı panelinde düzeltin, ardından yeniden göndermek için eşitleyin.',
  inCampaign:
    'kampanya nedeniyle stok düşürülemiyor; elinizde olmayan ürün satışta kalıyor. Ürünü kampanyadan çıkarın',
  andMore: '{{count}} tane daha',
  disconnect: 'Bağlantıyı kaldır',
  disconnectTitle: '{{name}} bağlantısı kaldırılsın mı?',
  disconnectMessage:
    'Sipariş alımı ve stok gönderimi durur. Alınmış siparişler kalır; erişim bilgileri ve ürün eşleştirmeleriniz silinir.',
  attention: 'İlgilenmeniz gereken siparişler',
  needsMapping: 'Eşleştirme gerekli',
  order: {
    title: '{{name}} siparişi {{number}}',
    shipBy: 'Son kargolama',
    parcel: 'Kargo barkodu',
    oneWay:
      'Burada yapılan sevk, iptal ve faturalama {{name}} tarafına iletilmez; satıcı panelinde de yapın.',
    cancelWarning:
      'Bu işlem siparişi {{name}} tarafında iptal etmez. Orada da iptal edin; yoksa alıcı beklemeye devam eder.',
  },
  toPack: {
    title: 'Paketlenecekler',
    waiting_one: 'Paketlenecek bir pazaryeri siparişi',
    waiting_other: 'Paketlenecek {{count}} pazaryeri siparişi',
    firstDue: 'İlki en geç {{time}}',
  },
  writeBack: {
    switch: '{{name}} tarafına bildir',
    hint: 'Paketleme, faturalar ve tedarik edilemeyen ürünler',
    kinds: {
      unsupplied: 'Tedarik edilemedi bildirimi',
      packed: 'Paketleme durumu',
      invoiceNumber: 'Fatura numarası',
      invoiceFile: 'Fatura dosyası',
    },
    states: {
      pending: 'Gönderiliyor',
      done: 'Bildirildi',
      failed: 'Bildirilemedi',
      byHand: 'Satıcı panelinde',
    },
    leave: 'Satıcı panelinden yapacağım',
    sendInvoice: 'Faturayı {{name}} tarafına gönder',
  },
  unsupplied: {
    action: 'Tedarik edemiyorum',
    title: 'Neyi tedarik edemiyorsunuz?',
    line: '{{item}} (sipariş: {{qty}})',
    fined:
      '{{name}} bu ürünleri alıcı için iptal eder. Size ceza keser ve ilanı kapatabilir. Bu işlem geri alınamaz.',
    count: 'Eksik adetler, stoğu sayana ya da düzeltene kadar satışa çıkmaz.',
    confirm: 'Cezayı kabul et ve iptal et',
  },
  listings: {
    title: 'İlanlar',
    hint: 'Hangi ilan hangi ürün; oradaki ve buradaki stok',
    awaitsReview: 'Neyin değişeceğini görüp onaylayana kadar stok gönderilmez.',
    review: 'İlanları incele',
    filters: {
      all: 'Tümü',
      unmatched: 'Eşleşmeyen',
      changing: 'Değişecek',
      matched: 'Eşleşen',
    },
    states: {
      unmatched: 'Eşleşmedi',
      waiting: 'Onay bekliyor',
      sent: 'Stok gönderiliyor',
    },
    ours: 'sizde: {{qty}}',
    unpaid: '{{qty}} adet ödeme bekleyen siparişlerde',
    missing: '{{qty}} adet sayıma kadar satış dışı',
    reading: '{{name}} ilanları okunuyor…',
    readAt: '{{name}} ilanlarının son okunması: {{time}}',
    stale: 'Bağlantı yok. Rakamlar {{time}} itibarıyladır.',
    readAgain: 'İlanları yeniden oku',
    empty: 'Okunmuş {{name}} ilanı yok.',
    previous: 'Önceki sayfa',
    next: 'Sonraki sayfa',
    link: 'Bir ürünle eşleştir',
    relink: 'Başka bir ürünle eşleştir',
    openProduct: 'Ürünü aç',
    createOne: 'İlandan ürün oluştur',
    createAll: 'Ürün oluştur',
    createMessage:
      'Bedenler ve renkler tek ürünün varyantları olur. Ad, kod, fiyat, KDV ve açılış stoğu {{name}} ilanlarından alınır.',
    created:
      'Oluşturulan ürün: {{created}}. Eşleşen ilan: {{linked}}. Eşleşmeden kalan: {{skipped}}.',
    send: 'Stoğu gönder',
    sendOne: 'Stoğunu göndermeye başla (şu an {{qty}})',
    sendTitle: 'Stoğunuz {{name}} tarafına gönderilsin mi?',
    sendMessage:
      'Satılabilir stoğunuz, şimdi ve her değiştiğinde bu ilanlardaki rakamların yerine geçer.',
    unchanged: 'Aynı kalacak',
    emptied_one:
      'Burada satılabilir stoğu olmadığı için bir ilan satıştan kalkar.',
    emptied_other:
      'Burada satılabilir stoğu olmadığı için {{count}} ilan satıştan kalkar.',
    sending: 'Stok {{name}} tarafına gönderiliyor.',
    paused: 'Otomatik eşitleme açılınca stok {{name}} tarafına gönderilir.',
  },
  flags: {
    unknown: {
      title: '{{name}} tarafında bilinmeyen durum',
      message:
        'Durumu “{{status}}” olarak bildirildi. Siparişe satıcı panelinden bakın; burada da sevk ya da iptal edin.',
    },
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
        'Stok değişmedi. Mallar geri geldiğinde bu siparişten iade girin.',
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
