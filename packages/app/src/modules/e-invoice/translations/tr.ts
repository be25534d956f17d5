import type {en} from './en';

export const tr: typeof en = {
  title: 'E-fatura',
  types: {eInvoice: 'e-Fatura', eArchive: 'e-Arşiv'},
  status: {
    none: 'Gönderilmedi',
    queued: 'Sırada',
    sent: 'Gönderildi',
    accepted: 'Kabul edildi',
    rejected: 'Reddedildi',
    failed: 'Başarısız',
    cancelling: 'İptal ediliyor',
    cancelled: 'İptal edildi',
  },
  chip: {
    queued: 'E-fatura: Sırada',
    sent: 'E-fatura: İletildi',
    accepted: 'E-fatura: Kabul',
    rejected: 'E-fatura: Ret',
    failed: 'E-fatura: Hata',
    cancelling: 'E-fatura: İptal ediliyor',
    cancelled: 'E-fatura: İptal',
  },
  uuid: 'ETTN',
  send: 'E-fatura olarak gönder',
  cannotSend: 'Henüz gönderilemez',
  fix: {
    contact: 'Müşteriyi düzenle',
    profile: 'E-fatura profilini aç',
    workspace: 'Firma bilgilerini düzenle',
  },
  askOwner: 'Firma bilgilerini çalışma alanının sahibi Ayarlar’dan girebilir.',
  notes: {
    sent: 'Belge entegratörde. Yanıt geldiğinde durum kendiliğinden güncellenir.',
    rejected:
      'Bu faturayı iptal edin, hatayı düzeltin ve siparişi yeniden faturalayın.',
    cancelling: 'Entegratör iptali onaylayana kadar fatura geçerlidir.',
    byHand:
      'XML dosyası elle yüklenmek üzere hazırlandı. Takibini ve gerekirse iptalini entegratörünüzden yapın.',
  },
  xml: {
    download: 'XML indir',
    question: 'Müşteri e-Fatura mükellefi mi?',
    warning:
      'Bu seçimle faturaya yasal numarası verilir; sonradan değiştirilemez.',
    eInvoice: 'Evet: e-Fatura hazırla',
    eArchive: 'Hayır: e-Arşiv fatura hazırla',
  },
  profile: {
    title: 'E-fatura profili',
    settingsHint: 'Unvan, entegratör ve seriler',
    noGateway:
      'Bu sunucuda e-fatura entegratörü tanımlı değil (EINVOICE_URL), bu yüzden gönderim yapılamaz. Bu profille XML dosyalarını indirip entegratörünüze yükleyebilirsiniz.',
    company: 'Firma',
    taxNumber: 'Vergi numarası',
    legalName: 'Ticari unvan',
    taxOffice: 'Vergi dairesi',
    address: 'Adres',
    district: 'İlçe',
    city: 'İl',
    provider: 'Entegratör',
    alias: 'Gönderici birim etiketi',
    aliasHint: 'GB etiketiniz, örneğin urn:mail:defaultgb@example.com',
    apiKey: 'API anahtarı',
    apiKeyHint:
      'Entegratörünüzün portalından alınır. Şifreli saklanır, bir daha gösterilmez.',
    apiKeyKept: 'Kayıtlı bir anahtar var. Değiştirmeyecekseniz boş bırakın.',
    documents: 'Belgeler',
    seriesHint:
      'Seri üç harf ya da rakamdır ve her yıl 1’den başlar. Her birini entegratörünüzde tanımlayın, başka yerde kullanmayın.',
    eInvoiceSeries: 'e-Fatura serisi',
    eArchiveSeries: 'e-Arşiv serisi',
    internetSeries: 'İnternet satışı serisi',
    internetSeriesHint:
      'Pazaryeri siparişleri için. Boşsa e-Arşiv serisi kullanılır.',
    scenario: 'e-Fatura senaryosu',
    scenarios: {TEMELFATURA: 'Temel', TICARIFATURA: 'Ticari'},
    scenarioHint: 'Alıcı, ticari faturayı 8 gün içinde reddedebilir.',
    exemption: '%0 KDV sebebi',
    exemptions: {
      '351': 'İstisna olmayan diğer',
      '301': 'Mal ihracatı',
      '302': 'Hizmet ihracatı',
      '335': 'Basılı kitap ve süreli yayınlar',
      '350': 'Diğer istisnalar',
    },
  },
};
