import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Unlike `fireEvent.press`, it does not await a handler that is itself waiting for a dialog. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
