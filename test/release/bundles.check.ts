import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ROOT_DIRECTORY, runExpoSync } from './runExpoSync';

const outputDirectory = mkdtempSync(join(tmpdir(), 'tumwell-bundles-'));

function exportBundles(workspace: string) {
  runExpoSync(join(ROOT_DIRECTORY, workspace), [
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${join(outputDirectory, workspace)}`,
  ]);
}

function listBundleFiles(workspace: string, platform: string) {
  const directory = join(outputDirectory, workspace, '_expo/static/js', platform);
  return readdirSync(directory).map((fileName) => join(directory, fileName));
}

function listProjectSources(workspace: string, platform: string) {
  const sourceMapPath = listBundleFiles(workspace, platform).find((path) => path.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.filter((source) => !source.includes('node_modules'));
}

beforeAll(() => {
  exportBundles('frontend');
  exportBundles('dev');
});
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('%s', (platform) => {
  test('the release bundle compiles to Hermes bytecode', () => {
    expect(listBundleFiles('frontend', platform)).toContainEqual(expect.stringMatching(/\.hbc$/));
  });

  test.each(['health', 'widget'])('the release bundle includes the real %s adapter', (adapter) => {
    const sources = listProjectSources('frontend', platform);
    expect(sources).toContain(`/frontend/adapters/${adapter}.${platform}.ts`);
  });

  test('the release bundle has no source from dev/, test/ or backend/', () => {
    const sources = listProjectSources('frontend', platform);
    expect(sources).toContain('/frontend/App.tsx');
    expect(sources.filter((source) => /\/(dev|test|backend|__tests__)\//.test(source))).toEqual([]);
  });

  test('the development bundle passes its ports to the same App', () => {
    expect(listProjectSources('dev', platform)).toEqual(
      expect.arrayContaining(['/frontend/App.tsx', '/dev/entry/phonePorts.ts'])
    );
  });
});
