import type {en} from './en';

export const tr: typeof en = {
  titles: {
    dashboard: 'Özet',
    reports: 'Raporlar',
    accountant: 'Muhasebeci için',
    bestSellers: 'Çok satanlar',
    deadStock: 'Hareketsiz stok',
  },
  cards: {
    returned: '{{orders}}, {{amount}} iade',
    today: 'Bugünkü satış',
    open: 'Açık siparişler',
    unpaid: 'Ödenmemiş faturalar',
    low: 'Azalan stok',
    orders_one: '{{shown}} sipariş',
    orders_other: '{{shown}} sipariş',
    invoices_one: '{{shown}} fatura',
    invoices_other: '{{shown}} fatura',
    worth: 'Toplam {{amount}}',
    toReorder_one: 'Tedarik edilecek ürün',
    toReorder_other: 'Tedarik edilecek ürün',
  },
  start: {
    title: 'İlk adımlar',
    progress: '{{done}} / {{all}} tamam',
    done: 'Tamamlandı',
    company: {
      title: 'Firmanız',
      hint: 'Faturalarınız için adres, logo ve IBAN.',
      action: 'Bilgileri gir',
    },
    products: {
      title: 'Sattıklarınız',
      hint: 'Excel dosyasından ya da tek tek.',
      import: 'Ürünleri içe aktar',
      action: 'Ürün ekle',
    },
    customers: {
      title: 'Müşterileriniz',
      hint: 'Dosyadan bakiyeleriyle birlikte gelir.',
      import: 'Müşterileri içe aktar',
      action: 'Müşteri ekle',
    },
    order: {
      title: 'İlk satışınız',
      hint: 'Onaylayın, sevk edin, faturasını kesin.',
      action: 'Sipariş al',
    },
  },
  vat: {
    title: 'KDV raporu',
    due: 'Ödenecek KDV',
    carried: 'Devreden KDV',
    collected: 'Net satış KDV’si',
    paid: 'Net alış KDV’si',
    scope:
      'Buradaki fatura ve iadelere göredir. Diğer giderleri ve önceki ayların devrini muhasebeciniz ekler.',
    sales: 'Satışlar',
    salesReturns: 'Satış iadeleri',
    purchases: 'Alışlar',
    purchaseReturns: 'Alış iadeleri',
    rate: 'Oran',
    net: 'Matrah',
    vat: 'KDV',
    total: 'Toplam',
    none: 'Bu aralıkta fatura yok',
    noneDetail:
      'Başka tarihler seçin. Taslak ve iptal edilmiş faturalar sayılmaz.',
  },
  accountant: {
    contents:
      'Tek zip: Excel’de faturalar, KDV ve ödemeler; her faturanın PDF ve XML’i.',
    list: 'Fatura listesi',
    download: 'Tümünü indir',
    packing: 'İndiriliyor… {{percent}}',
  },
  unbilled: {
    show: 'Göster',
    sales: {
      orders_one:
        'Sevk edilen {{count}} sipariş henüz faturalanmadığı için dahil değil.',
      orders_other:
        'Sevk edilen {{count}} sipariş henüz faturalanmadığı için dahil değil.',
      drafts_one:
        '{{count}} satış faturası hâlâ taslak olduğu için dahil değil.',
      drafts_other:
        '{{count}} satış faturası hâlâ taslak olduğu için dahil değil.',
    },
    purchase: {
      orders_one:
        'Teslim alınan {{count}} sipariş henüz faturalanmadığı için dahil değil.',
      orders_other:
        'Teslim alınan {{count}} sipariş henüz faturalanmadığı için dahil değil.',
      drafts_one:
        '{{count}} alış faturası hâlâ taslak olduğu için dahil değil.',
      drafts_other:
        '{{count}} alış faturası hâlâ taslak olduğu için dahil değil.',
    },
  },
  ranking: {
    groupBy: 'Gruplama',
    by: {
      product: 'Ürün',
      size: 'Beden',
      colour: 'Renk',
      variant: 'Varyant',
      category: 'Kategori',
      brand: 'Marka',
    },
    unnamed: 'Belirtilmemiş',
    noCost: 'maliyet bilinmiyor',
    withoutCost:
      'Maliyeti bilinmeyen {{amount}} tutarındaki ürün kâra katılmadı.',
    shown: '{{all}} satırın ilk {{shown}} tanesi',
    more: 'Daha fazla göster',
  },
  best: {
    sort: 'Sıralama',
    net: 'Net satış',
    qty: 'Miktar',
    margin: 'Kâr',
    sold: '{{qty}} satıldı',
    row: '{{other}} · Kâr: {{margin}}',
    note: 'Sevk edilenler; KDV hariç, iadeler düşülmüş',
    none: 'Bu aralıkta sevkiyat yok',
    noneDetail:
      'Siparişler sevk edilince sayılır. Başka tarih ya da filtre deneyin.',
  },
  dead: {
    period: 'Satılmadığı süre',
    days: '{{days}} gün',
    note: '{{days}} gündür satılmayan stoğun maliyeti',
    net: 'Satış fiyatıyla, KDV hariç',
    margin: 'Satılırsa kâr',
    withNew: 'Yeni ürünler de',
    withNewHint: 'Son {{days}} günde eklenenler',
    held: '{{qty}} hareketsiz',
    neverSold: 'Bunlardan hiç satılmadı',
    lastSold: 'Son satış {{date}}',
    none: '{{days}} gündür satılmayan stok yok',
  },
  chart: {
    title: 'Son 30 günün satışları',
    none: 'Onaylanan siparişler burada gün gün görünecek.',
    best: 'En iyi gün: {{date}}, {{amount}}',
    description: 'Günlük satışların çubuk grafiği. Toplam {{total}}. {{best}}',
    showTable: 'Tablo olarak göster',
    showChart: 'Grafik olarak göster',
    today: 'Bugün',
  },
  links: {
    returns: 'Müşteri ve tedarikçi iadeleri',
    reports: 'Kanallar, kâr, yaşlandırma, stok değeri',
    bestSellers: 'Ürün, beden ve renge göre, kârıyla',
    deadStock: 'Satılmayanlar ve maliyetleri',
    accountant: 'KDV ve tek dosyada ayın belgeleri',
    invoicesTitle: 'Faturalar',
    invoices: 'Satış, alış, tahsilat ve ödemeler',
  },
  range: {
    label: 'Tarih aralığı',
    from: 'Başlangıç',
    to: 'Bitiş',
    last30Days: 'Son 30 gün',
    thisMonth: 'Bu ay',
    lastMonth: 'Geçen ay',
    thisYear: 'Bu yıl',
    lastYear: 'Geçen yıl',
  },
  net: 'KDV hariç',
  gross: 'KDV dahil',
  beforeReturns: 'İadelerden önce',
  returned: 'İadeler',
  grossOf: 'KDV dahil {{amount}}',
  sales: {
    title: 'Kanala göre satışlar',
    direct: 'Doğrudan',
    none: 'Bu aralıkta satış yok.',
  },
  purchases: {title: 'Alışlar'},
  margin: {
    title: 'Brüt kâr',
    share: 'Kâr marjı {{percent}}',
    net: 'Sevk edilen net satış',
    cost: 'Satılan malın maliyeti',
    withoutCost:
      '{{amount}} tutarındaki net satış hesaba katılmadı: hizmetler ve sevk edildiğinde maliyeti bilinmeyen ürünler.',
  },
  asOf: '{{date}} itibarıyla, tarih aralığından bağımsız',
  ageing: {
    customerCredit: 'Alınan avanslar',
    supplierCredit: 'Verilen avanslar',
    receivables: 'Alacaklar',
    payables: 'Borçlar',
    none: 'Açık fatura yok.',
    note: 'Gecikmeye göre; vadesi gelmeyenler 0–30’da.',
    bucket: '{{days}} gün',
  },
  stock: {
    title: 'Stok değeri',
    note: 'Eldeki stok, ortalama maliyetle.',
    withoutCost:
      'Alış fiyatı ya da mal kabulü olmadığı için hesaba katılmayan miktar: {{units}}',
  },
  stale: 'Bu rakamlar {{moment}} itibarıyladır. Sunucuya ulaşılınca yenilenir.',
};
