import {
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';

// Screens wait for a real server, possibly on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

export function eventually(check) {
  return waitFor(check, { interval: 20 });
}

/** Hands `use` what `query` finds in the same tick, before a reply from the server can replace it. */
function whenFound(name, query, use = found => found) {
  const missing = new Error(`The screen has no “${name}”`);
  return eventually(() => {
    const found = query();
    if (found.length === 0) {
      throw missing;
    }
    return use(found);
  }).catch(error => {
    error.message += `\nIt shows: ${textsLike(/./).join(' | ')}`;
    throw error;
  });
}

/** Waits for an enabled button or tab. Of several it takes the last, which is a dialog's if one is open. */
export function press(name) {
  return whenFound(
    name,
    () => screen.queryAllByRole(/^(button|tab)$/, { name, disabled: false }),
    buttons => void fireEvent.press(buttons.at(-1)),
  );
}

export function type(label, text) {
  return whenFound(
    label,
    () => screen.queryAllByLabelText(label),
    fields => void fireEvent.changeText(fields.at(-1), text),
  );
}

export function switchOn(label) {
  return whenFound(
    label,
    () => screen.queryAllByLabelText(label),
    switches => void fireEvent(switches.at(-1), 'valueChange', true),
  );
}

export function see(text) {
  return whenFound(text, () => screen.queryAllByText(text));
}

export function gone(text) {
  return eventually(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** The texts that match, from the top of the screen down. */
export function textsLike(pattern) {
  return screen.queryAllByText(pattern).map(text => text.props.children);
}
