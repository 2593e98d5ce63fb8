import { screen } from '@testing-library/react-native';
import { EMPTY_LIBRARY, launchConnectedApp } from '../../support/launchApp';
import { tap, typeInField } from '../../support/userActions';
import { SONGS } from '../songs/support';

export async function launchSettings(
  ...[protocol, options]: Parameters<typeof launchConnectedApp>
) {
  const app = await launchConnectedApp(protocol, { ...EMPTY_LIBRARY, songs: SONGS, ...options });
  await tap('Settings');
  return app;
}

export async function typeAddress(desktop, protocol) {
  await typeInField('Host', desktop.getHost());
  await typeInField('Port', String(desktop.getPort(protocol)));
}

export function getAddressFields() {
  return ['Host', 'Port'].map((label) => screen.getByLabelText(label).props.value);
}
