import which from 'which';

function findChromium(): string {
  const path = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

const DISABLED_FEATURES = [
  // Each of these two renders an address-bar page for every browser context.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // A second `--disable-features` replaces Playwright's, so its features are repeated here.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

export const CHROMIUM = {
  executablePath: findChromium(),
  // Without `--disable-gpu`, headless Chromium emulates a GPU in software, which is slower.
  args: ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join(',')}`],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};
