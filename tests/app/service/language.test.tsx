import { screen } from '@testing-library/react-native';
import german from '../../../src/i18n/locales/de.json';
import { launchApp } from '../../support/launchApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: () => [{ languageCode: 'de' }],
}));

test('the interface follows the phone’s language', async () => {
  launchApp();

  expect(await screen.findByLabelText(german.scan.title)).toBeOnTheScreen();
});
