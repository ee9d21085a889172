import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { DATABASE_SETTINGS, HTTP_SETTINGS, MODEL_SETTINGS, readSettings } from '../settings';

const ALL_SETTINGS = { ...MODEL_SETTINGS, ...DATABASE_SETTINGS, ...HTTP_SETTINGS };
const VALID_ENV = {
  MODEL_URL: 'http://model.invalid/v1',
  MODEL_NAME: 'test-model',
  DATABASE_URL: 'postgres://database.invalid/tumwell',
};

function readWithOverrides(overrides) {
  return readSettings(ALL_SETTINGS, { ...VALID_ENV, ...overrides });
}

describe('readSettings', () => {
  it('defaults to listening on loopback', () => {
    expect(readWithOverrides({})).toMatchObject({ HOST: '127.0.0.1', PORT: 8787 });
  });

  it('trims whitespace around a value', () => {
    expect(readWithOverrides({ MODEL_NAME: ' test-model\r' }).MODEL_NAME).toBe('test-model');
  });

  it('treats an empty value as unset', () => {
    expect(() => readWithOverrides({ MODEL_NAME: '' })).toThrow('MODEL_NAME is not set.');
  });

  it('splits TRUST_PROXY at commas', () => {
    const settings = readWithOverrides({ TRUST_PROXY: '127.0.0.1, 10.0.0.0/8' });

    expect(settings.TRUST_PROXY).toEqual(['127.0.0.1', '10.0.0.0/8']);
  });

  it.each([
    ['MODEL_URL', 'model.invalid:8080'],
    ['DATABASE_URL', 'mysql://database.invalid'],
    ['PORT', '70000'],
    ['RATE_LIMIT', 'many'],
    ['TRUST_PROXY', 'true'],
  ])('names %s when its value is %s', (name, value) => {
    expect(() => readWithOverrides({ [name]: value })).toThrow(`${name} must`);
  });
});

describe('the start command', () => {
  it('exits with code 1 and names every missing setting', () => {
    const args = ['--import', 'tsx', join(__dirname, '../start.ts')];

    const result = spawnSync(process.execPath, args, { env: {}, encoding: 'utf8' });

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(
        'MODEL_URL is not set.\nMODEL_NAME is not set.\nDATABASE_URL is not set.'
      ),
    });
  });
});
