import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressElement(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function pressButton(name) {
  await pressElement('button', name);
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
