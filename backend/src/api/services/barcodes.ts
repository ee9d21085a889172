/** The one form of a barcode in the catalogue, which is also Open Food Facts' own. */
export function catalogueCode(digits: string): string {
  const bare = digits.replace(/^0+/, '');
  return bare.padStart(bare.length <= 8 ? 8 : 13, '0');
}

/** UPC-E leaves a run of zeros out of a UPC-A code, and its seventh digit says where. */
const UPC_E_FORMS: [short: RegExp, long: string][] = [
  [/^([01]\d{2})(\d{3})([0-2])(\d)$/, '$1$3 0000 $2$4'],
  [/^([01]\d{3})(\d{2})3(\d)$/, '$1 00000 $2$3'],
  [/^([01]\d{4})(\d)4(\d)$/, '$1 00000 $2$3'],
  [/^([01]\d{5})([5-9])(\d)$/, '$1 0000 $2$3'],
];

/** The catalogue codes that a scan may mean, likeliest first: 8 digits are EAN-8 or UPC-E. */
export function codesFor(scanned: string): string[] {
  const expanded = UPC_E_FORMS.filter(([short]) => short.test(scanned)).map(([short, long]) =>
    scanned.replace(short, long).replaceAll(' ', '')
  );
  return [scanned, ...expanded].map(catalogueCode);
}
