import { MockDesktopServer } from '../MockDesktopServer';

const desktops = [];

afterEach(() => Promise.all(desktops.splice(0).map((desktop) => desktop.stop())));

export async function startDesktop(options) {
  const desktop = new MockDesktopServer(options);
  desktops.push(desktop);
  await desktop.start();
  return desktop;
}

export function sendRequest(desktop, protocol, route, body, options) {
  const [method, path] = route.split(' ');
  return fetch(`http://127.0.0.1:${desktop.getPort(protocol)}${path}`, {
    method,
    body: body === undefined ? undefined : JSON.stringify(body),
    headers: { 'X-Device-Id': 'phone' },
    ...options,
  });
}

export async function fetchJson(desktop, protocol, route, body) {
  return (await sendRequest(desktop, protocol, route, body)).json();
}

export async function waitUntil(condition) {
  while (!condition()) await new Promise((resolve) => setImmediate(resolve));
}

/** Resolves after the connect burst. `frames` keeps growing, with each payload decoded. */
export async function connectSocket(desktop) {
  const socket = new WebSocket(
    `ws://127.0.0.1:${desktop.getPort('companion')}/ws?X-Device-Id=phone`,
  );
  const frames = [];
  socket.on('message', (data) => {
    const frame = JSON.parse(String(data));
    frames.push(frame.payload ? { ...frame, payload: JSON.parse(frame.payload) } : frame);
  });
  const getPayloads = (type) =>
    frames.filter((frame) => frame.type === type).map((frame) => frame.payload);
  await waitUntil(() => getPayloads('presentation_slide_changed').length > 0);
  const sendCommand = (type, payload) =>
    socket.send(JSON.stringify({ type, payload: JSON.stringify(payload) ?? '', commandId: 'c1' }));
  return { socket, frames, getPayloads, sendCommand };
}
