import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// By default, expo-camera downloads its WebAssembly decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => readerUrl } });
Object.assign(globalThis, { BarcodeDetector });
