import {
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';

// Screens wait for a real server, possibly on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

/** Waits for an enabled button or tab. Of several it takes the last, which is a dialog's if one is open. */
export async function press(name) {
  const buttons = await screen.findAllByRole(/^(button|tab)$/, {
    name,
    disabled: false,
  });
  fireEvent.press(buttons.at(-1));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function see(text) {
  return screen.findAllByText(text);
}

export function gone(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** The texts that match, from the top of the screen down. */
export function textsLike(pattern) {
  return screen.queryAllByText(pattern).map(text => text.props.children);
}
