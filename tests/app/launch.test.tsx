import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { createMockDeviceServices } from '../support/createMockDeviceServices';

test('a fresh install renders the connection form', async () => {
  render(<App deviceServices={createMockDeviceServices().deviceServices} />);

  expect(
    await screen.findByText('Connect to the church computer', {}, { timeout: 10_000 }),
  ).toBeOnTheScreen();
});
