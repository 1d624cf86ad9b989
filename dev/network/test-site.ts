import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

const PAGES: Record<string, string> = {
  '/': `<title>Shop</title><body style="margin: 0; font: 16px sans-serif; background: #fff">
    <form action="/results"><input name="query" placeholder="Search" style="position: absolute; inset: 0 auto auto 0; width: 200px; height: 40px"></form>
    <a href="/cart" style="position: absolute; top: 60px; padding: 12px">Cart</a>
    <p style="position: absolute; top: 110px"><a href="/cart" target="_blank">Cart in a new window</a> <button>Add</button> <button>Add</button></p>
    <div style="height: 3000px"></div>
    <script>onscroll = () => history.replaceState(null, '', scrollY > 100 ? '#scrolled' : '/')</script>`,
  '/cart': '<title>Cart</title><h1>Your cart is empty</h1>',
  '/results': '<title>Results</title><h1>No results</h1>',
};

export interface TestSite {
  origin: string;
  /** The method and path of each request so far. */
  requests: string[];
  close: () => void;
}

/** Serves a small shop on loopback. `/redirect?URL` redirects to URL, and `/echo` returns the method and the body. */
export async function startTestSite(extraPages: Record<string, string> = {}): Promise<TestSite> {
  const requests: string[] = [];
  const server = createServer((request, response) => {
    const { pathname, search } = new URL(request.url ?? '/', 'http://localhost');
    requests.push(`${request.method} ${pathname}`);
    const html = extraPages[pathname] ?? PAGES[pathname];
    if (pathname === '/redirect') response.writeHead(302, { Location: search.slice(1) }).end();
    else if (pathname === '/echo') {
      response.writeHead(200, { 'Content-Type': 'text/plain' }).write(`${request.method} `);
      request.pipe(response);
    } else
      response
        .writeHead(html ? 200 : 404, { 'Content-Type': 'text/html; charset=utf-8' })
        .end(html);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}
