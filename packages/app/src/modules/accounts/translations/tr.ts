import type {en} from './en';

export const tr: typeof en = {
  titles: {
    signIn: 'Giriş yapın',
    register: 'Hesabınızı oluşturun',
    forgotPassword: 'Şifrenizi mi unuttunuz?',
    resetPassword: 'Yeni şifrenizi belirleyin',
    workspaces: 'Çalışma alanları',
    createWorkspace: 'Çalışma alanı oluştur',
    join: 'Çalışma alanına katıl',
    settings: 'Ayarlar',
    workspaceDetails: 'Firma bilgileri',
    team: 'Ekip',
    apiKeys: 'API anahtarları',
  },
  quoting: {
    question: 'Fiyatlarınızı nasıl verirsiniz?',
    withoutVat: 'KDV hariç',
    withVat: 'KDV dahil',
    hint: 'Raf fiyatına KDV dahildir; toptan fiyata genellikle değildir. Yeni ürünler ve satış siparişleri böyle başlar.',
  },
  fields: {
    email: 'E-posta',
    password: 'Şifre',
    currentPassword: 'Mevcut şifre',
    newPassword: 'Yeni şifre',
    passwordHint: 'En az 8 karakter',
    showPassword: 'Yazdığımı göster',
    hidePassword: 'Yazdığımı gizle',
    displayName: 'Adınız soyadınız',
    inviteCode: 'Davet kodu',
    resetCode: 'E-postadaki kod',
    server: 'Sunucu adresi',
    serverHint: 'Web’de Ayarlar bu adresi karekod olarak gösterir.',
    scanServer: 'Karekodu okut',
    companyName: 'Firma adı',
    taxNumber: 'Vergi numarası',
    currency: 'Para birimi',
    currencyHint: 'İlk sipariş ya da bakiyeden sonra değiştirilemez.',
    defaultVat: 'Varsayılan KDV oranı',
    timeZone: 'Saat dilimi',
    timeZoneHint: 'İş gününün ne zaman başlayıp bittiğini belirler.',
    role: 'Rol',
  },
  company: {
    title: 'Belgelerinizde',
    hint: 'Doldurduklarınız fatura, teklif ve ekstrelerde görünür. Kesilmiş faturalar eski bilgileri korur.',
    logo: 'Logo',
    addLogo: 'Logo ekle',
    changeLogo: 'Logoyu değiştir',
    removeLogo: 'Logoyu kaldır',
    legalName: 'Ticari unvan',
    legalNameHint: 'Belgelerde firma adının yerine yazılır.',
    taxOffice: 'Vergi dairesi',
    address: 'Adres',
    district: 'İlçe',
    city: 'İl',
    phone: 'Telefon',
    email: 'E-posta',
  },
  account: {
    changeName: 'Adınızı değiştirin',
    changePassword: 'Şifrenizi değiştirin',
  },
  timeZones: {
    search: 'Şehir veya ülke',
    none: 'Eşleşen saat dilimi yok. En yakın büyük şehri İngilizce adıyla deneyin.',
  },
  signIn: {
    tagline: 'Sipariş, stok ve fatura; internet olsa da olmasa da.',
    submit: 'Giriş yap',
    register: 'Hesap oluştur',
    expired:
      'Oturumunuzun süresi doldu. Yeniden giriş yapın; gönderilmemiş değişiklikleriniz saklanıyor.',
    invited:
      'Bir çalışma alanına davet edildiniz. Davetin gönderildiği e-posta adresini kullanın.',
  },
  register: {
    submit: 'Kayıt ol',
    haveCode: 'Davet kodum var',
    haveAccount: 'Zaten hesabım var',
  },
  reset: {
    intro:
      'Yeni şifre belirlemeniz için e-postanıza bir bağlantı göndereceğiz.',
    send: 'Bağlantıyı gönder',
    sent: 'Bu adrese kayıtlı bir hesap varsa bağlantı gönderildi. Bağlantıyı açın ya da kodu buraya yapıştırın.',
    notMailed:
      'Bu sunucu e-posta göndermiyor. Kodunuzu, sunucuyu yöneten kişi posta klasöründe bulabilir.',
    haveCode: 'Kodum zaten var',
    submit: 'Kaydet ve giriş yap',
    endsOthers: 'Diğer cihazlardaki oturumlarınız kapanır.',
    done: 'Şifreniz değiştirildi',
    again: 'Yeni bağlantı gönder',
    back: 'Girişe dön',
  },
  workspaces: {
    choose: 'Çalışacağınız firmayı seçin.',
    intro:
      'Çalışma alanı bir firmanın carilerini, ürünlerini, siparişlerini ve faturalarını tutar. Sahibi siz olacaksınız.',
    current: 'Açık',
    removed: 'Artık {{name}} ekibinde değilsiniz.',
    join: 'Davet koduyla katıl',
    joinIntro: '{{email}} adresine gönderilen davetteki kodu girin.',
    joinSubmit: 'Katıl',
  },
  roles: {
    owner: 'Sahip',
    sales: 'Satış',
    purchasing: 'Satın alma',
    viewer: 'Görüntüleyici',
  },
  roleDetails: {
    owner: 'Ekip ve entegrasyonlar dahil her şey',
    sales: 'Cariler, ürünler, satış siparişleri ve satış faturaları',
    purchasing: 'Cariler, ürünler, stok, siparişler ve alış faturaları',
    viewer: 'Her şeyi görür, hiçbir şeyi değiştiremez',
  },
  settings: {
    device: 'Bu cihaz',
    language: 'Dil',
    deviceLanguage: 'Otomatik',
    currencyDisplay: 'Para birimi gösterimi',
    switchWorkspace: 'Çalışma alanını değiştir',
    detailsHint: 'Ad, adres, logo, IBAN, para birimi ve KDV',
    teamHint: 'Davetler ve roller',
    apiKeysHint: 'Başka sistemler için erişim',
    connectPhone: 'Telefon bağla',
    connectPhoneHelp:
      'Telefon uygulamasının giriş ekranında bu karekodu okutun ya da adresi yazın.',
    connectPhoneLocal:
      'Bu adres yalnızca bu bilgisayarda çalışır. Telefonun erişebileceği bir adres için uygulamayı sunucunun ağ adresinden açın.',
    qrCode: 'Sunucu adresinin karekodu',
  },
  signOut: {
    action: 'Çıkış yap',
    title: 'Gönderilmemiş değişiklikler var',
    unsent_one:
      'Bir değişiklik sunucuya ulaşmadı. Bu cihazda saklanır; siz burada yeniden giriş yapana kadar kimse göremez.',
    unsent_other:
      '{{count}} değişiklik sunucuya ulaşmadı. Bu cihazda saklanır; siz burada yeniden giriş yapana kadar kimse göremez.',
    confirm: 'Yine de çık',
  },
  team: {
    invite: 'Ekibe davet et',
    you: 'Siz',
    invited: 'Davetli',
    send: 'Daveti gönder',
    ready: 'Davet hazır',
    mailed:
      'Bu kod {{email}} adresine e-postayla gider; kendiniz de iletebilirsiniz.',
    notMailed:
      'Bu sunucu e-posta göndermiyor. Kodu {{email}} adresinin sahibine kendiniz iletin.',
    mailFailed:
      '{{email}} adresine e-posta iletilemedi. Adresi kontrol edin ya da bu kodu kendiniz iletin.',
    undelivered: 'E-posta iletilemedi',
    undeliveredTo: '{{email}} adresine davet iletilemedi',
    undeliveredHelp:
      'E-posta iletilemedi. Adres doğruysa yeni bir kod gönderip kodu kendiniz iletin.',
    codeLimits:
      'İki hafta içinde, yalnızca o adresle, bir kez kullanılır ve bir daha gösterilmez.',
    shareText:
      '{{workspace}} ekibine katılın: {{link}} adresini açıp {{email}} ile giriş yapın ya da kayıt olun. Davet kodu: {{code}}',
    cannotShare: 'Bu tarayıcı paylaşamıyor. Kodu kopyalayın.',
    newCode: 'Yeni kod gönder',
    roleChanged: 'Rol değiştirildi',
    lastOwner:
      'Tek sahip sizsiniz. Rolünüzü değiştirmek ya da ayrılmak için önce başka birini sahip yapın.',
    grantsEnd:
      'Bu sahibin oluşturduğu API anahtarları ve davet kodları geçersiz olur.',
    remove: {
      action: 'Ekipten çıkar',
      title: '{{name}} çıkarılsın mı?',
      message: 'Erişimi hemen kapanır. Girdiği kayıtlar kalır.',
      self: 'Bu çalışma alanına erişiminiz hemen kapanır. Sizi yalnızca başka bir sahip yeniden davet edebilir.',
      confirm: 'Çıkar',
      done: '{{name}} ekipten çıkarıldı',
    },
    withdraw: {
      action: 'Daveti geri çek',
      title: 'Davet geri çekilsin mi?',
      message: '{{name}} adresine gönderilen kod geçersiz olur.',
      confirm: 'Geri çek',
      done: 'Davet geri çekildi',
    },
  },
  keys: {
    create: 'Anahtar oluştur',
    empty:
      'Anahtar, e-ticaret siteniz gibi başka bir sistemin bu çalışma alanını kullanmasını sağlar.',
    name: 'Ad',
    nameHint: 'Nerede kullanılacağı; örneğin “E-ticaret sitesi”',
    ready: 'Yeni anahtarınız',
    key: 'API anahtarı',
    once: 'Anahtarı şimdi kopyalayın ve gizli tutun. Bir daha gösterilmez.',
    revoke: 'Anahtarı iptal et',
    revokeNamed: '{{name}} anahtarını iptal et',
    revokeTitle: '{{name}} iptal edilsin mi?',
    revokeMessage: 'Bu anahtarı kullanan her şey hemen durur.',
    revoked: 'Anahtar iptal edildi',
  },
};
