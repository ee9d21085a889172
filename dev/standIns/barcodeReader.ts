import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import readerAddress from 'zxing-wasm/reader/zxing_reader.wasm';

// Left to itself, expo-camera would fetch its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => readerAddress } });
Object.assign(globalThis, { BarcodeDetector });
