import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { fakeDevice } from '../fake/fakeDevice';

beforeEach(() => jest.useFakeTimers());

/** Lets replies arrive, and then the requests that they lead to. */
export async function settle(milliseconds = 0) {
  for (const step of [milliseconds, 10, 10, 10, 10, 10]) {
    await act(() => jest.advanceTimersByTimeAsync(step));
  }
}

export const button = name => screen.getByRole('button', { name });

export async function tap(name) {
  fireEvent.press(
    typeof name === 'object' && !(name instanceof RegExp) ? name : button(name),
  );
  await settle();
}

/** Goes back to a screen that has the side menu, and chooses from it. */
export async function menu(item) {
  while (!screen.queryByRole('button', { name: 'Menu' })) {
    await tap('Back');
  }
  await tap('Menu');
  await tap(item);
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/**
 * A phone that reaches the fake, on which `person` has signed in before.
 * Setting `interference` puts something between the two.
 */
export async function phoneOf(world, person?, pushChannel?) {
  const device = fakeDevice();
  if (person) {
    await device.keystore.write(world.signedIn(person).tokens.refreshToken);
  }
  const transport = request =>
    phone.interference?.(request) ?? world.transport(request);
  let running;

  const phone = {
    device,
    interference: undefined,
    /** A cold start, perhaps from a link. */
    async start(link = null) {
      running?.unmount();
      device.links.initial = async () => link;
      running = render(
        <App
          device={device}
          serverUrl=""
          transport={transport}
          pushChannel={pushChannel}
        />,
      );
      await settle();
      await settle();
    },
    async does(event) {
      act(event);
      await settle();
    },
  };
  return phone;
}
