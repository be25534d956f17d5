import {BarcodeDetector, prepareZXingModule} from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// By default the reader would be fetched from a CDN.
prepareZXingModule({overrides: {locateFile: () => wasmUrl}});

export const detector = new BarcodeDetector({
  formats: [
    'ean_13',
    'ean_8',
    'upc_a',
    'upc_e',
    'code_128',
    'code_39',
    'itf',
    'qr_code',
    'data_matrix',
  ],
});
