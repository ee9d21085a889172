import which from 'which';

function findChromium(): string {
  const path = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

// Headless Chromium otherwise emulates a GPU in software, which is slower.
export const CHROMIUM = { executablePath: findChromium(), args: ['--disable-gpu'] };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};
