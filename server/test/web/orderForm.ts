import { guest } from '../support/testServer';

const HTML_ENTITIES = { '&quot;': '"', '&#x27;': "'", '&lt;': '<', '&gt;': '>', '&amp;': '&' };

function decodeAttribute(text) {
  return text.replace(/&[#\w]+;/g, (entity) => HTML_ENTITIES[entity]);
}

export function getPage({ linkToken }, headers?) {
  return guest.send('GET', `/order/${linkToken}`, undefined, headers);
}

export async function getPageText(path) {
  return (await guest.get(path)).replace(/(\s*<.*?>\s*)+/g, ' ');
}

/** Returns the href of the first link in `html` that contains `text`. */
export function findLinkPath(html, text) {
  const links = [...html.matchAll(/<a href="(.*?)".*?<\/a>/g)];
  return decodeAttribute(links.find(([linkHtml]) => linkHtml.includes(text))[1]);
}

export async function loadOrderForm(linkOwner) {
  return readOrderForm((await getPage(linkOwner)).body);
}

/** Returns a function that posts the form in `html` with `qty` of the first item. */
export function readOrderForm(html) {
  const action = decodeAttribute(html.match(/action="(.*?)"/)[1]);
  const qtyFieldName = html.match(/name="(qty\..*?)"/)[1];
  const hiddenInputs = [...html.matchAll(/<input type="hidden" name="(.*?)" value="(.*?)"/g)];
  const hiddenFields = Object.fromEntries(hiddenInputs.map(([, name, value]) => [name, decodeAttribute(value)]));

  return function submitForm({ qty = '1', ...fields } = {}, { client = guest, headers = {} } = {}) {
    const body = new URLSearchParams({
      ...hiddenFields,
      [qtyFieldName]: qty,
      name: 'Kim',
      phone: '01012345678',
      ...fields,
    });
    return client.send('POST', action, body.toString(), {
      'content-type': 'application/x-www-form-urlencoded',
      ...headers,
    });
  };
}
