import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expo } from './expo';

const output = mkdtempSync(join(tmpdir(), 'tumwell-bundles-'));

function bundleOf(workspace: string, platform: string) {
  const folder = join(output, workspace, '_expo/static/js', platform);
  const files = readdirSync(folder);
  const map = readFileSync(
    join(
      folder,
      files.find((name) => name.endsWith('.map'))!
    ),
    'utf8'
  );
  const sources: string[] = JSON.parse(map).sources;
  return { files, ours: sources.filter((source) => !source.includes('node_modules')) };
}

beforeAll(() => {
  for (const workspace of ['frontend', 'dev']) {
    const platforms = ['-p', 'ios', '-p', 'android'];
    expo(workspace, [
      'export',
      ...platforms,
      '--source-maps',
      '--output-dir',
      join(output, workspace),
    ]);
  }
});
afterAll(() => rmSync(output, { recursive: true }));

describe.each(['ios', 'android'])('for %s', (platform) => {
  test('the release compiles to Hermes bytecode, with its own widget', () => {
    const { files, ours } = bundleOf('frontend', platform);
    expect(files).toContainEqual(expect.stringMatching(/\.hbc$/));
    expect(ours).toContain(`/frontend/adapters/widget.${platform}.ts`);
  });

  test('the release holds nothing from dev/, test/ or backend/', () => {
    const { ours } = bundleOf('frontend', platform);
    expect(ours).toContain('/frontend/App.tsx');
    expect(ours.filter((source) => /\/(dev|test|backend|__tests__)\//.test(source))).toEqual([]);
  });

  test('the development build hands its stand-ins to the same app', () => {
    expect(bundleOf('dev', platform).ours).toEqual(
      expect.arrayContaining(['/frontend/App.tsx', '/dev/entry/phonePorts.ts'])
    );
  });
});
