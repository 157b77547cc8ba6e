const POLL_INTERVAL_MS = 1000;
const MAX_CODES = 3;

const getElement = (id) => document.getElementById(id);

function createTextElement(tagName, text) {
  const element = document.createElement(tagName);
  element.textContent = text.trim();
  return element;
}

/** Skips an unchanged list, so that polling does not clear the user's text selection. */
function renderList(id, items) {
  const list = document.createElement('ul');
  list.id = id;
  for (const { title, details } of items) {
    const listItem = document.createElement('li');
    listItem.append(createTextElement('strong', title));
    listItem.append(...details.map((detail) => createTextElement('p', detail)));
    list.append(listItem);
  }
  if (!list.isEqualNode(getElement(id))) getElement(id).replaceWith(list);
}

function formatOffset(minutes) {
  if (minutes === 0) return 'The real time.';
  const hours = Math.floor(minutes / 60);
  const parts = Object.entries({ d: Math.floor(hours / 24), h: hours % 24, min: minutes % 60 })
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => `${count} ${unit}`);
  return `${parts.join(' ')} ahead of the real time.`;
}

function formatDelivery({ recipient = 'Push', sentAt }) {
  return `${recipient} · ${new Date(sentAt).toLocaleTimeString([], { timeStyle: 'short' })}`;
}

function renderState({ appUrl, logins, now, offsetMinutes, hasPendingDecline, messages }) {
  getElement('app').href = appUrl;
  getElement('decline').checked = hasPendingDecline;
  getElement('now').textContent = new Date(now).toLocaleString([], {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  getElement('offset').textContent = formatOffset(offsetMinutes);

  const codeMails = messages.filter((message) => message.signInCode).slice(0, MAX_CODES);
  const otherMessages = messages.filter((message) => !message.signInCode);
  renderList(
    'logins',
    logins.map((login) => ({ title: login.email, details: [login.description] })),
  );
  renderList(
    'codes',
    codeMails.map((mail) => ({ title: mail.signInCode, details: [formatDelivery(mail)] })),
  );
  renderList(
    'messages',
    otherMessages.map((message) => ({
      title: message.title,
      details: [formatDelivery(message), message.text],
    })),
  );
}

async function fetchAndRender(path, options) {
  const response = await fetch(path, options).catch(() => null);
  getElement('stopped').hidden = response !== null;
  if (response?.ok) renderState(await response.json());
}

function postJson(path, body) {
  const headers = { 'content-type': 'application/json' };
  return fetchAndRender(path, { method: 'POST', headers, body: JSON.stringify(body) });
}

getElement('decline').addEventListener('change', (event) =>
  postJson('card', { decline: event.target.checked }),
);
for (const button of document.querySelectorAll('[data-minutes]')) {
  button.addEventListener('click', () =>
    postJson('clock', { minutes: Number(button.dataset.minutes) }),
  );
}
fetchAndRender('state');
setInterval(() => fetchAndRender('state'), POLL_INTERVAL_MS);
