import type { Ports } from '@/services/ports';

import { loadScenario } from '../loadScenario';
import { type Scenario, SCENARIOS } from '../scenarios';
import { SWITCHES, SWITCHES_KEY, usePositions } from '../switches';

declare global {
  interface Window {
    /** A browser test puts the scenario for `?scenario=given` here. */
    givenScenario?: Scenario;
    setSwitches(positions: Record<string, string>): void;
  }
}

/** The panel and the app's frame are two windows that share one storage. */
export function followOtherWindows(): void {
  window.setSwitches = (positions) => void usePositions.setState(positions);
  window.addEventListener('storage', ({ key }) => {
    if (key === SWITCHES_KEY) void usePositions.persist.rehydrate();
  });
}

/** Applies `?scenario=sample&premium=expired` and the like, once: a reload keeps the diary. */
export async function prepareFromAddress(ports: Ports): Promise<void> {
  const query = new URLSearchParams(location.search);
  const named: Record<string, Scenario | undefined> = { ...SCENARIOS, given: window.givenScenario };
  const scenario = named[query.get('scenario') ?? ''];

  await usePositions.persist.rehydrate();
  if (scenario) await loadScenario(ports, scenario);
  for (const one of SWITCHES) {
    const position = query.get(one.name);
    if (position) one.set(position);
  }
  history.replaceState(null, '', location.pathname);
}

/** `flex-shrink` defaults to 0 on a phone and 1 in CSS, where it would clip the charts' dots. */
export function disableSvgShrinking(): void {
  document.head.insertAdjacentHTML('beforeend', '<style>svg { flex-shrink: 0 }</style>');
}
