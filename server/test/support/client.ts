export const ADMIN = { email: 'admin@pondok.example', password: 'admin-password' };
export const PASSWORD = 'a-test-password';

/** A plain HTTP client. Each call gives `{status, body, headers}`; a file's body is a Buffer. */
export function clientOf(url, token?) {
  async function send(method, path, body?, headers = {}) {
    const isRaw = body instanceof FormData || typeof body === 'string';
    const response = await fetch(url + path, {
      method,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      body: isRaw ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }
  return {
    token,
    send,
    get: (path, headers?) => send('GET', path, undefined, headers),
    post: (path, body = {}) => send('POST', path, body),
    put: (path, body) => send('PUT', path, body),
    patch: (path, body) => send('PATCH', path, body),
    upload(path, bytes, name = 'file') {
      const form = new FormData();
      form.append('file', new Blob([bytes]), name);
      return send('POST', path, form);
    },
    /** Every item of a list, through its cursors. */
    async all(path) {
      const items = [];
      let cursor = '';
      do {
        const page = await ok(
          send('GET', `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`),
        );
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
  };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Signs the first admin in, and offers ways to add invented people through the API. */
export async function peopleOf(url) {
  const anyone = clientOf(url);
  async function signIn({ email, password }) {
    const { token, user } = await ok(anyone.post('/auth/login', { email, password }));
    return { ...clientOf(url, token), user, email, password };
  }
  const admin = await signIn(ADMIN);
  let serial = 0;
  return {
    url,
    anyone,
    admin,
    signIn,
    addStudent(fields = {}) {
      serial += 1;
      const defaults = {
        nis: `S${serial}`,
        fullName: `Santri ${String(serial).padStart(3, '0')}`,
        gender: 'male',
        classGroup: '7A',
      };
      return ok(admin.post('/students', { ...defaults, ...fields }));
    },
    /** A signed-in client for a new account, linked to the students given. */
    async addAccount(role, ...students) {
      serial += 1;
      const account = { email: `${role}${serial}@pondok.example`, password: PASSWORD };
      const studentIds = students.map(({ id }) => id);
      await ok(admin.post('/users', { ...account, role, fullName: `Akun ${serial}`, studentIds }));
      return signIn(account);
    },
  };
}
