import type {en} from './en';

export const tr: typeof en = {
  titles: {
    numbering: 'Numaralandırma',
    backups: 'Yedekler',
    review: 'Geri yükleme incelemesi',
  },
  band: {
    review: 'Yedekten geri yüklendi: inceleyin',
    waiting: 'Yedekten geri yüklendi: faturalar sahibin incelemesini bekliyor',
    backupFailed: 'Son yedekleme başarısız oldu',
  },
  backups: {
    description: 'Son sağlam yedeğin zamanı',
    daily: 'Günlük yedek',
    lastGood: 'Son sağlam yedek',
    noneYet: 'Henüz yok',
    failedAt: 'Başarısız: {{time}}',
    hint: 'Sunucu her gün bir yedek alır ve denetler. İlk yedek bir saat içinde alınır; başarısız olan her saat yeniden denenir. Yedekler sunucunun kendi diskinde durur; başka bir yere de kopyalatın.',
  },
  prefixes: {
    INV: 'Satış faturaları',
    PINV: 'Alış faturaları',
    SO: 'Satış siparişleri',
    PO: 'Alış siparişleri',
    RET: 'Satış iadeleri',
    PRET: 'Alış iadeleri',
  },
  series: {
    description: 'Fatura ve sipariş numaralarının kaldığı yer',
    title: 'Kullanılan son numara',
    hint: 'Başka bir programdan mı geçiyorsunuz? Her seride verdiği son numarayı girin; numaralar oradan devam eder.',
    legal: 'E-faturalar',
    unused: 'Yok',
    fromDevice: '{{name}} adlı kişinin cihazından',
    fromGateway: 'Entegratörden',
    another: 'Başka bir seri',
    name: 'Seri ve yıl',
    last: 'Kullanılan son numara',
    lastHint: 'Yalnızca sıra numarası: …000128 için 128',
    nextLabel: 'Sıradaki',
    next: 'Sıradaki numara: {{number}}',
  },
  review: {
    whatHappened: '1. Ne oldu',
    causes: {
      restore:
        'Sunucu bir yedekten geri yüklendi. O yedekten sonra kaydedilenler kayboldu; cihazların henüz göndermediği değişiklikler duruyor.',
      rewind:
        'Sunucunun verileri daha eski bir kopyayla değiştirilmiş. O kopyadan sonra kaydedilenler kayboldu; cihazların henüz göndermediği değişiklikler duruyor.',
      lateDevice:
        'Son inceleme sırasında bağlı olmayan bir cihaz, sunucunun bilmediği numaralar bildirdi.',
    },
    backupAt: 'Yedeğin zamanı',
    noticedAt: 'Fark edildiği zaman',
    held: 'Siz bitirene kadar fatura kesilmez, API anahtarı kabul edilmez, pazaryerlerine ve entegratöre bir şey gönderilmez. Siparişler ve stok çalışmaya devam eder.',
    numbers: '3. Kullanılan son numara',
    numbersHint:
      'Her cihaz bağlandıkça bu numaraları yükseltir; herkesten uygulamayı açmasını isteyin. Ardından son belgelerinizle karşılaştırıp düşük kalanı düzeltin.',
    askFirst: 'Bitirmeden önce 3. adımda entegratörü sorgulayın.',
    trial:
      'Bu yalnızca bir denemeyse ve asıl sunucu hâlâ çalışıyorsa bitirmeyin: ikisi de fatura ve stok gönderir.',
    finish: 'İncelemeyi bitir',
    finished: 'Yeniden fatura kesilebilir',
    none: 'İnceleme bekleyen bir şey yok',
    noneDetail: 'Kaybolan belge varsa Numaralandırma altında listelenir.',
  },
  access: {
    title: '2. Kimlerin erişimi var',
    hint: 'Üyeler, roller, şifreler ve API anahtarları yedekteki gibidir. O zamandan beri kaldırdıklarınızı yeniden kaldırın.',
    key: 'API anahtarı',
  },
  gateway: {
    ask: 'Entegratörden sorgula',
    asked: 'E-fatura serileri entegratördeki son numaralara göre güncel.',
    noKey: 'API anahtarı olmadan entegratör sorgulanamaz.',
    enterKey: 'Anahtarı gir',
    vouch: 'Son numaraları entegratörün portalından kontrol ettim',
  },
  connections: {
    title: '4. Pazaryerleri',
    hint: 'Yeniden eşitlenecek olanları açın. Bitirdiğinizde her biri önce kaçan siparişleri alır, sonra stoğunuzu gönderir; bu yüzden önce stoğu düzeltin.',
    none: 'Bağlı pazaryeri yok.',
    needsCredentials: 'Erişim bilgilerini yeniden girin',
  },
  lost: {
    title: 'Kaybolan belgeler',
    hint: 'Bunlar cihazlarda vardı, sunucuda yok. İncelemeden sonra aynı siparişi yeniden faturalarsanız eski numarasını alır. Sipariş de kaybolduysa yeniden girin ve taslak faturanın menüsünden “Eski numarayla kes”i seçin.',
  },
  givenTwice: {
    title: 'İki kez verilen numaralar',
    hint: 'Bu belgeler kayboldu ve sunucu fark etmeden numaraları başka belgelere verildi. Aralarında fatura varsa mali müşavirinize danışın.',
  },
  showAll: 'Tümünü göster ({{total}})',
  earlier: {
    action: 'Eski numarayla kes',
    number: 'Fatura numarası',
    missing: 'Eksik olanlar: {{ranges}}',
    date: 'İlk kesildiği tarih',
    eInvoice:
      'E-faturası zaten varsa, yalnızca Kaybolan belgeler altında görünüyorsa yeniden gönderin. Aksi halde alıcıya ikinci bir e-fatura gider.',
    issue: 'Faturayı kes',
    done: '{{number}} kesildi',
  },
};
