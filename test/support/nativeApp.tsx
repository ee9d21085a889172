import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { openCore } from '@/store/core';
import type { Scenario } from '@tumwell/dev/scenarios';
import { seedScenario } from '@tumwell/dev/seedScenario';
import { App } from '@tumwell/frontend/App';

const CONTROL_ROLES = /^(button|radio|checkbox|tab)$/;

export const WAIT_OPTIONS = { timeout: 20_000 };

/** Renders the app under a phone preset, after onboarding unless `scenario.settings` overrides it. */
export async function renderApp(ports, scenario: Scenario = {}) {
  const settings = { onboarded: true, ...scenario.settings };
  await seedScenario(await openCore(ports), { ...scenario, settings });
  render(<App ports={ports} />);
}

/** Presses the first control whose accessible name starts with each of `names`, in order. */
export async function pressControls(...names: string[]) {
  for (const name of names) {
    const query = { name: new RegExp(`^${name}`) };
    const [control] = await screen.findAllByRole(CONTROL_ROLES, query, WAIT_OPTIONS);
    await act(async () => fireEvent.press(control));
  }
}

export async function expectText(text: string | RegExp) {
  const [element] = await screen.findAllByText(text, {}, WAIT_OPTIONS);
  expect(element).toBeOnTheScreen();
}
