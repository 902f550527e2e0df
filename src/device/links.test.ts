import { Linking } from 'react-native';
import { links, openAddress } from './links';

test('the address that started the app is reported', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('aulario://transcript');

  expect(await links.initial()).toBe('aulario://transcript');
});

test('later addresses are reported until unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = links.subscribe(listener);
  const { lastCall, results } = jest.mocked(Linking.addEventListener).mock;
  lastCall?.[1]({ url: 'aulario://inbox' });
  unsubscribe();

  expect(listener).toHaveBeenCalledWith('aulario://inbox');
  expect(results[0]?.value.remove).toHaveBeenCalled();
});

test('opening an address says whether any app took it', async () => {
  jest
    .mocked(Linking.openURL)
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('No Activity found'));

  expect(await openAddress('webcal://a.example')).toBe(true);
  expect(await openAddress('webcal://a.example')).toBe(false);
});
