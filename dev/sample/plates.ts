const TABLES = ['#C8A27A', '#5B7083', '#E3D5C0', '#7C8F6B', '#A5644E', '#3F3F46'];
const GOLDEN_ANGLE = 137.5;

/** Copies of a shape, spread evenly over a disc. */
function scatter(shape: string, count: number, reach: number): string {
  return Array.from({ length: count }, (_, index) => {
    const distance = reach * Math.sqrt((index + 0.5) / count);
    const place = `rotate(${index * GOLDEN_ANGLE + count * 40}) translate(${distance})`;
    return `<g transform="${place} rotate(${index * 70})">${shape}</g>`;
  }).join('');
}

const PASTA = [
  '<circle cx="10" cy="16" r="372" opacity=".18"/><circle r="365" fill="#FDFDFB"/>',
  '<circle r="285" fill="#F1EFE9"/><circle r="225" fill="#D9822B"/>',
  scatter(
    '<rect x="-42" y="-14" width="84" height="28" rx="9" fill="#F2C66D" stroke="#D9A441" stroke-width="4"/>',
    95,
    225
  ),
  scatter('<circle r="30" fill="#D23B2A"/><circle r="19" fill="#EE6A4E"/>', 9, 205),
  scatter('<path d="M-38 0Q0-36 38 0Q0 36-38 0" fill="#3E8E41"/>', 6, 150),
].join('');

/** Drawn plates of pasta, which stand in for a phone's recent photos. */
export const SAMPLE_PLATES = TABLES.map((table, index) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <rect width="1200" height="900" fill="${table}"/>
    <g transform="translate(600 450) rotate(${index * 50})">${PASTA}</g></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
});
