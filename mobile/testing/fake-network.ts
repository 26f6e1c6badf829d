import { AxiosError } from 'axios';

const page = (status, title) => ({
  status,
  headers: { 'content-type': 'text/html' },
  data: `<html>${title}</html>`,
});

/** What can go wrong with one request. `deliver` hands it to the server. */
export const FAULTS = {
  offline: () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK')),
  timeout: () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED')),
  slow: (deliver) => new Promise((resolve) => setTimeout(resolve, 15)).then(deliver),
  lostReply: (deliver) => deliver().then(FAULTS.timeout),
  loginPage: () => page(200, 'Welcome to the Wi-Fi'),
  jsonLoginPage: () => ({ status: 200, headers: {}, data: '{"status":"ok"}' }),
  proxyUnauthorised: () => page(401, 'Log in to the proxy'),
  proxyRefusal: () => ({
    status: 403,
    headers: {},
    data: '{"error":{"code":"blocked","message":"Blocked"}}',
  }),
  badGateway: () => page(502, 'Bad Gateway'),
};

/**
 * An axios transport with the real server behind it. `fault` applies to every request until it is cleared;
 * `script` lists the faults of the next ones. Either holds a name from `FAULTS`, or a function of that shape.
 */
export function fakeNetwork(app) {
  async function deliver({ method, url, headers, data }) {
    const request = { method, url, headers: { ...headers.toJSON() }, payload: data };
    if (data instanceof FormData) {
      const encoded = new Response(data);
      request.headers['Content-Type'] = encoded.headers.get('content-type');
      request.payload = Buffer.from(await encoded.arrayBuffer());
    }
    const reply = await app.inject(request);
    return { status: reply.statusCode, headers: reply.headers, data: reply.body };
  }

  const network = {
    fault: null,
    script: [],
    requests: [],
    filePart: ({ base64 }) => new Blob([Buffer.from(base64, 'base64')], { type: 'image/jpeg' }),
    async adapter(config) {
      network.requests.push(`${config.method.toUpperCase()} ${config.url}`);
      const fault = network.script.shift() ?? network.fault;
      const send = () => deliver(config);
      return { ...(await (fault ? (FAULTS[fault] ?? fault)(send, config) : send())), config };
    },
  };
  return network;
}
