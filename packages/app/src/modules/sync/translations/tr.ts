import type {en} from './en';

export const tr: typeof en = {
  titles: {sync: 'Bekleyen değişiklikler'},
  description: 'Bu cihazın henüz göndermedikleri',
  band: {
    offline: 'Çevrimdışı',
    offlinePending_one: 'Çevrimdışı – {{count}} değişiklik bekliyor',
    offlinePending_other: 'Çevrimdışı – {{count}} değişiklik bekliyor',
    attention_one: '{{count}} değişiklik kararınızı bekliyor',
    attention_other: '{{count}} değişiklik kararınızı bekliyor',
    sending_one: '{{count}} değişiklik gönderiliyor…',
    sending_other: '{{count}} değişiklik gönderiliyor…',
    failing: 'Eşitlenemiyor – yeniden deneniyor',
    starting: 'Kayıtlarınız indiriliyor…',
    downloading: 'Kayıtlarınız indiriliyor – {{percent}}',
    past: 'Satışa hazır. Geçmiş – {{percent}}',
    progress: 'İndirme durumu',
    onlineOnly: 'Bu tarayıcıda çevrimdışı düzenleme kapalı',
  },
  state: {
    offline:
      'Sunucuya ulaşılamıyor. Çalışmaya devam edin: değişiklikleriniz bu cihaza kaydedilir, bağlantı gelince gönderilir.',
    onlineOnly:
      'Bu tarayıcı uygulamaya kalıcı depolama vermiyor; bu yüzden her değişiklik doğrudan sunucuya gider ve bağlantı gerektirir. Çevrimdışı çalışmak için uygulamayı normal bir pencerede HTTPS ile açın.',
    syncNow: 'Şimdi eşitle',
    empty: 'Her şey sunucuya kaydedildi.',
  },
  sections: {attention: 'Kararınızı bekleyenler', pending: 'Gönderilecekler'},
  refused: {
    toast: 'Sunucu bir değişikliği reddetti: {{reason}}',
    review: 'İncele',
    waiting_one: 'Buna bağlı {{count}} değişiklik bekliyor: {{list}}',
    waiting_other: 'Buna bağlı {{count}} değişiklik bekliyor: {{list}}',
    compare: 'Karşılaştır',
    fix: 'Düzelt',
    open: 'Aç',
    openOwner: 'Kodu kullanan ürünü aç',
    recreate: 'Yeniden oluştur',
    discard: 'Değişikliği sil',
    moneyStays:
      'El değiştiren para yine de cari hesaba işlenir. Geri verildiyse oradan iptal edin.',
    discardTitle: 'Bu değişiklik silinsin mi?',
    discardMessage: 'Gönderilmeyecek ve geri getirilemeyecek.',
    discardWith_one:
      'Ne bu değişiklik ne de ona bağlı olan gönderilecek: {{list}}.',
    discardWith_other:
      'Ne bu değişiklik ne de ona bağlı {{count}} değişiklik gönderilecek: {{list}}.',
    fixTitle: 'Düzeltip yeniden gönderin',
    send: 'Yeniden gönder',
    chooseContact: 'Başka bir cari seç',
    sendWithout: '{{name}} olmadan gönder',
    deleted: 'Bu kaydı başka biri sildi.',
    conflict: 'Bu kaydı bu arada başka biri değiştirdi.',
  },
  leftBehind: {
    notice_one:
      'Ekipten çıkarılmadan önce yaptığınız {{count}} değişiklik gönderilemedi.',
    notice_other:
      'Ekipten çıkarılmadan önce yaptığınız {{count}} değişiklik gönderilemedi.',
    title: 'Gönderilemeyenler',
    advice:
      'Ekipten birinin girmesi için bunları kopyalayın. Yeniden katılırsanız bu cihaz hepsini kendisi gönderir; bu yüzden girildikten sonra silin.',
    discard: 'Tümünü sil',
    discardTitle: 'Bu değişiklikler silinsin mi?',
    discardMessage: 'Bu cihazdan silinecek ve geri getirilemeyecekler.',
  },
  conflict: {
    title: 'Başka biri değiştirmiş',
    edit: 'Siz düzenlerken bu kaydı başka biri değiştirdi. Sizinkini korursanız yalnızca değiştirdikleriniz onun sürümüne işlenir.',
    step: 'Siz gördükten sonra bu kaydı başka biri değiştirdi. Sizinkini korursanız işleminiz kaydın şimdiki hâline uygulanır.',
    mine: 'Benimki',
    theirs: 'Onunki',
    keepMine: 'Benimkini koru',
    takeTheirs: 'Onunkini al',
    staysEitherWay: 'Onun değişikliği her iki durumda da kalır',
    tooLate: 'Sizinki artık buraya kaydedilemez',
    allEdits_one:
      'Sonraki düzenlemeniz de dahildir; onunla birlikte korunur ya da silinir.',
    allEdits_other:
      'Gönderilmemiş {{count}} düzenlemenizin tümü dahildir; birlikte korunur ya da silinir.',
    more_one: '{{count}} farkı daha göster',
    more_other: '{{count}} farkı daha göster',
    empty: 'Boş',
    absent: 'Yok',
    yes: 'Evet',
    no: 'Hayır',
    unknown: 'Silinmiş kayıt',
  },
  update: {
    appOutdated:
      'Eşitlemek için uygulamayı güncelleyin. Değişiklikleriniz saklanıyor',
    tapToUpdate:
      'Uygulama güncel değil. Güncellemek için dokunun; değişiklikleriniz saklanıyor',
    serverOutdated:
      'Sunucunun güncellenmesi gerekiyor. Değişiklikleriniz o zamana kadar saklanır',
    ready: 'Yeni sürüm hazır',
    reload: 'Güncelle',
  },
};
