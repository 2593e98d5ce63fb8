const POLL_INTERVAL_MS = 250;
const LONG_TEXT_LENGTH = 260;

const getElement = (id) => document.getElementById(id);
const renderedJson = new Map();

/** Strings become text nodes, so nothing from the desktop is parsed as markup. */
function createElement(tag, className, ...children) {
  const element = Object.assign(document.createElement(tag), { className });
  element.append(...children.filter(Boolean));
  return element;
}

function createButton(className, action, value, ...children) {
  const button = createElement('button', className, ...children);
  Object.assign(button.dataset, { action, value: JSON.stringify(value) });
  return button;
}

function showError(message) {
  Object.assign(getElement('error'), { textContent: message, hidden: !message });
}

async function runAction(action, body) {
  const response = await fetch(`/control/actions/${action}`, { method: 'POST', body });
  showError(await response.text());
}

function renderSummary({ name, revisionPort, companionPort, socketCount, revision, apiKey }) {
  const facts = [
    'Mock desktop',
    `Revision API on port ${revisionPort}`,
    `Companion API on port ${companionPort}`,
    `Revision ${revision}`,
    `Open sockets: ${socketCount}`,
    apiKey && `API key: ${apiKey}`,
  ];
  return [
    createElement('h1', '', name),
    createElement('p', 'secondary', facts.filter(Boolean).join(' · ')),
  ];
}

function renderScreen(screen) {
  const slideLabel = screen?.slideIndex >= 0 && `Slide ${screen.slideIndex + 1}`;
  const caption = [screen?.title, screen?.sectionLabel, slideLabel].filter(Boolean).join(' · ');
  getElement('caption').textContent = caption;
  getElement('screen').className = screen ? 'live' : '';
  if (!screen) return [createElement('p', 'secondary', 'Nothing on screen.')];
  const content = screen.hasImage
    ? Object.assign(createElement('img', ''), {
        src: `/control/screen.jpg?${Date.now()}`,
        alt: caption,
      })
    : createElement('p', screen.text.length > LONG_TEXT_LENGTH ? 'long' : '', screen.text);
  return [
    content,
    screen.kind === 'bible' && createElement('p', 'secondary', screen.title),
    screen.overlayText && createElement('p', 'overlay', screen.overlayText),
  ];
}

function renderChoices(choices) {
  return [...new Set(choices.map((choice) => choice.group))].map((label) => {
    const options = choices
      .filter((choice) => choice.group === label)
      .map((choice) => new Option(choice.label, JSON.stringify(choice.input)));
    return Object.assign(createElement('optgroup', '', ...options), { label });
  });
}

function renderRow({ id, type, title, isLive }, index) {
  const createIconButton = (icon, verb, action, value) =>
    Object.assign(createButton('secondary', action, value, icon), {
      ariaLabel: `${verb} ${title}`,
    });
  return createElement(
    'div',
    isLive ? 'row live' : 'row',
    createButton('fill', 'showRow', id, title, createElement('small', '', type)),
    createIconButton('↑', 'Move up', 'moveRow', { id, index: Math.max(0, index - 1) }),
    createIconButton('↓', 'Move down', 'moveRow', { id, index: index + 1 }),
    createIconButton('×', 'Remove', 'removeRow', id),
  );
}

function renderApproval({ id, action, title, deviceId }) {
  const request = createElement('small', '', `${deviceId || 'A phone'} asks to ${action}`);
  return createElement(
    'div',
    'toolbar warning',
    createElement('strong', 'fill', request, title),
    createButton('', 'deny', id, 'Deny'),
    createButton('primary', 'allow', id, 'Allow'),
  );
}

function renderFaults({ labels, active }) {
  return labels.map((label) =>
    Object.assign(createButton('', 'setFault', label, label), { ariaPressed: label === active }),
  );
}

function renderCommand({ protocol, method, path }) {
  return createElement('p', '', `${method} ${path} `, createElement('span', 'secondary', protocol));
}

const renderList = (items, renderItem, emptyText) =>
  items.length > 0 ? items.map(renderItem) : [createElement('p', 'secondary', emptyText)];

const RENDERERS = {
  summary: renderSummary,
  screen: renderScreen,
  choices: renderChoices,
  faults: renderFaults,
  approvals: (approvals) => approvals.map(renderApproval),
  schedule: (rows) => renderList(rows, renderRow, 'The schedule is empty.'),
  commands: (commands) =>
    renderList(commands.reverse(), renderCommand, 'No phone has sent a command.'),
};

/** Skips unchanged parts, so that polling disturbs neither focus nor an open menu. */
function renderState(state) {
  for (const [id, value] of Object.entries(state)) {
    const json = JSON.stringify(value);
    if (renderedJson.get(id) === json) continue;
    renderedJson.set(id, json);
    if (id === 'switches') {
      for (const input of getElement(id).querySelectorAll('input'))
        input.checked = value[input.name];
    } else {
      getElement(id).replaceChildren(...RENDERERS[id](value).filter(Boolean));
    }
  }
}

async function pollState() {
  try {
    const state = await (await fetch('/control/state')).json();
    if (renderedJson.size === 0) showError('');
    renderState(state);
  } catch {
    renderedJson.clear();
    showError('The mock desktop is not running. Start it with npm run dev.');
  }
  setTimeout(pollState, POLL_INTERVAL_MS);
}

document.addEventListener('click', ({ target }) => {
  const { action, value } = target.closest('[data-action]')?.dataset ?? {};
  if (action) runAction(action, value);
});

document.addEventListener('submit', (event) => {
  event.preventDefault();
  const verse = JSON.stringify({ type: 'bible', reference: getElement('reference').value });
  runAction(
    event.submitter.value,
    event.target.id === 'verse-form' ? verse : getElement('choices').value,
  );
});

getElement('switches').addEventListener('change', ({ target }) => {
  runAction(target.name, JSON.stringify(target.checked));
});

pollState();
