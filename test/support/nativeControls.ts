import { act, fireEvent, screen } from '@testing-library/react-native';

const CONTROL_ROLES = /^(button|radio|checkbox|tab)$/;

export const WAIT_OPTIONS = { timeout: 20_000 };

/** Presses the first control that matches each of `names`, in order. */
export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    const [control] = await screen.findAllByRole(CONTROL_ROLES, { name }, WAIT_OPTIONS);
    await act(async () => fireEvent.press(control!));
  }
}
