export const en = {
  title: 'E-invoice',
  types: {eInvoice: 'e-Fatura', eArchive: 'e-Arşiv'},
  status: {
    none: 'Not sent',
    queued: 'Queued',
    sent: 'Sent',
    accepted: 'Accepted',
    rejected: 'Rejected',
    failed: 'Failed',
    cancelling: 'Cancelling',
    cancelled: 'Cancelled',
  },
  chip: 'E-invoice: {{status}}',
  uuid: 'UUID (ETTN)',
  send: 'Send as e-invoice',
  cannotSend: 'It cannot be sent yet',
  fix: {
    contact: 'Edit the customer',
    profile: 'Open the e-invoice profile',
    workspace: 'Edit company details',
  },
  askOwner: 'An owner can add the company details in Settings.',
  notes: {
    sent: 'The provider has it. This updates by itself when there is an answer.',
    rejected:
      'Cancel this invoice, correct what is wrong, and invoice the order again.',
    cancelling:
      'The invoice stands until the provider confirms that it is cancelled.',
    byHand:
      'Its XML was made for upload elsewhere. Follow it, and cancel it if need be, at your provider.',
  },
  xml: {
    download: 'Download XML',
    question: 'Is the customer a registered e-Fatura user?',
    warning: 'This gives the invoice its legal number and cannot be changed.',
    eInvoice: 'Yes: make an e-Fatura',
    eArchive: 'No: make an e-Arşiv invoice',
  },
  profile: {
    title: 'E-invoice profile',
    noGateway:
      'This server has no e-invoice gateway (EINVOICE_URL), so it cannot send. With this profile you can download each XML file and upload it at your provider.',
    company: 'Company',
    taxNumber: 'Tax number',
    legalName: 'Legal name',
    taxOffice: 'Tax office',
    address: 'Address',
    district: 'District',
    city: 'City',
    provider: 'Provider',
    alias: 'Sender alias',
    aliasHint: 'Your GB label, such as urn:mail:defaultgb@example.com',
    apiKey: 'API key',
    apiKeyHint:
      "From your provider's portal. It is stored encrypted and never shown again.",
    apiKeyKept: 'A key is stored. Leave this empty to keep it.',
    documents: 'Documents',
    seriesHint:
      'A series is three letters or digits and counts from 1 each year. Define each at your provider, and use it nowhere else.',
    eInvoiceSeries: 'e-Fatura series',
    eArchiveSeries: 'e-Arşiv series',
    internetSeries: 'Internet sales series',
    internetSeriesHint:
      'For marketplace orders. Empty uses the e-Arşiv series.',
    scenario: 'e-Fatura scenario',
    scenarios: {TEMELFATURA: 'Basic', TICARIFATURA: 'Commercial'},
    scenarioHint: 'A buyer can reject a commercial invoice within 8 days.',
    exemption: 'Reason for 0% VAT',
    exemptions: {
      '351': 'Zero VAT without exemption',
      '301': 'Export of goods',
      '302': 'Export of services',
      '335': 'Printed books and periodicals',
      '350': 'Other exemptions',
    },
  },
};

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
  chip: 'E-fatura: {{status}}',
  uuid: 'ETTN',
  send: 'E-fatura olarak gönder',
  cannotSend: 'Henüz gönderilemez',
  fix: {
    contact: 'Müşteriyi düzenle',
    profile: 'E-fatura profilini aç',
    workspace: 'Şirket bilgilerini düzenle',
  },
  askOwner: 'Şirket bilgilerini işletme sahibi Ayarlar’dan girebilir.',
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
    noGateway:
      'Bu sunucuda e-fatura entegratörü tanımlı değil (EINVOICE_URL), bu yüzden gönderim yapılamaz. Bu profille XML dosyalarını indirip entegratörünüze yükleyebilirsiniz.',
    company: 'Şirket',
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
