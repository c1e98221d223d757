import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from './App';

test('a link to nowhere says so and leads back to Browse', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('swapshelf://no/such/page');
  await render(<App />);
  await fireEvent.press(await screen.findByRole('button', { name: 'Browse games' }));
  expect(await screen.findByRole('link', { name: 'Browse', selected: true })).toBeOnTheScreen();
});
