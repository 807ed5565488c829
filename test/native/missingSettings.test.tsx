import { readFileSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import RootLayout from '../../app/_layout';

test('a build without Firebase settings names each one that is missing', async () => {
  render(<RootLayout />);
  const shown = await screen.findAllByText(/^EXPO_PUBLIC_/, {}, { timeout: 10_000 });
  expect(shown.flatMap(({ children }) => children)).toEqual(
    readFileSync('.env.example', 'utf8').match(/^\w+/gm),
  );
});
