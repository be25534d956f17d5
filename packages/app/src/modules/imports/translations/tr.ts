import type {en} from './en';

export const tr: typeof en = {
    another: 'Başka dosya',
    tooLarge:
      'Dosya {{megabytes}} MB sınırından büyük. Daha küçük dosyalara bölün.',
    sending: 'Dosya gönderiliyor…',
    checking: 'Satırlar denetleniyor…',
    asTurkish: 'Windows Türkçe olarak oku',
    unchanged: 'Zaten güncel',
    badRows: 'Hatalı satırlar',
    row: 'Satır {{row}}',
    decimalMark: 'Bu dosyada 1.250 ne anlama geliyor?',
    markComma: 'Bin iki yüz elli',
    markDot: 'Bir tam bir çeyrek',
    columns: 'Sütunlar',
    columnsMatched: '{{all}} sütundan {{matched}} tanesi aktarılacak',
    unnamedColumn: 'Sütun {{place}}',
    example: 'Örnek: {{example}}',
    skipColumn: 'Aktarılmasın',
    allColumns: 'Tüm sütunları göster',
    skipInvalid: 'Hatalı satırları atla',
    blocked: 'Hatalı satırları düzeltin ya da atlamayı seçin.',
    nothing: 'Bu dosya hiçbir şeyi değiştirmiyor.',
    start: 'İçe aktar',
    done: 'Aktarıldı: {{created}} yeni, {{updated}} güncellendi',
saving: 'Kaydediliyor…', changes: 'Değişiklikler', notes: 'Bilmeniz gerekenler', showMore: 'Daha fazla göster', unlisted: '{{more}} tane daha var. Hepsini görmek için dosyayı bölün.',};
