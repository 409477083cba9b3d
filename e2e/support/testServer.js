import {randomUUID} from 'node:crypto';
import {API_URL} from './environment';

export const FIXED_CODE = '123456';

export const generateEmail = (name = 'user') =>
  `${
    name
      .toLowerCase()
      .replace(/[^a-z]/g, '')
      .slice(0, 20) || 'user'
  }@${randomUUID().slice(0, 8)}.example`;

/**
 * @typedef {object} Account A signed-in user.
 * @property {string} id
 * @property {string} name
 * @property {string} email
 * @property {string} token
 * @property {(method: string, path: string, body?: object) => Promise<*>} callApi
 */

/** Arranges a test's data through the API. `clock.offsetMs` shifts its time. */
export const createTestServer = clock => {
  const getClockHeaders = () => ({
    'X-Dev-Clock-Offset': String(clock.offsetMs / 1000),
  });

  const callApi = async (method, path, body, token) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(API_URL + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...getClockHeaders(),
        ...(isJson && {'Content-Type': 'application/json'}),
        ...(token && {Authorization: `Bearer ${token}`}),
        // The server may close an idle connection just as it is reused.
        Connection: 'close',
      },
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  };

  /** @returns {Promise<Account>} */
  const signIn = async (email, {name} = {}) => {
    const {token, user} = await callApi('POST', '/auth/code/verify', {
      email,
      code: FIXED_CODE,
      locale: 'en',
    });
    if (name) {
      await callApi('PATCH', '/me', {name}, token);
    }
    return {
      id: user.id,
      name: name ?? user.name,
      email,
      token,
      callApi: (method, path, body) => callApi(method, path, body, token),
    };
  };

  /** Creates an admin with no company, and returns the e-mail address. */
  const createAdmin = async () => {
    const email = generateEmail('admin');
    await callApi('POST', '/dev/admins', {email});
    return email;
  };

  /** Creates an empty company, and returns its admin's account. */
  const createCompany = async ({
    name = 'Test Co',
    adminName = 'Lin Mei',
    timezone = 'Asia/Shanghai',
  } = {}) => {
    const admin = await signIn(await createAdmin(), {name: adminName});
    await admin.callApi('POST', '/companies', {name, adminName, timezone});
    return admin;
  };

  /** Invites a colleague to the company of `admin`, and returns the account. */
  const createColleague = async (
    admin,
    {name, role = 'employee', departmentId},
  ) => {
    const email = generateEmail(name);
    await admin.callApi('POST', '/invitations', {
      emails: [email],
      role,
      departmentId,
    });
    return signIn(email, {name});
  };

  return {
    callApi,
    createAdmin,
    createColleague,
    createCompany,
    getClockHeaders,
    signIn,
  };
};
