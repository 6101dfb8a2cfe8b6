import {once} from 'node:events';
import {createServer} from 'node:http';

/**
 * Registers Jest hooks that run a loopback HTTP server for each test.
 * `handleRequest` is a Jest mock from a request to `{status, body}`; when it
 * returns nothing, the request gets no response.
 */
export function setUpMockStore() {
  const mockStore = {url: null, handleRequest: jest.fn(), stopServer};
  let httpServer;

  function stopServer() {
    httpServer.closeAllConnections();
    return new Promise(resolve => httpServer.close(resolve));
  }

  beforeEach(async () => {
    mockStore.handleRequest.mockReset();
    httpServer = createServer(({method, url, headers}, response) => {
      const result = mockStore.handleRequest({method, url, headers});
      if (result) {
        response.writeHead(result.status, {'Content-Type': 'application/json'});
        response.end(JSON.stringify(result.body ?? {}));
      }
    });
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    mockStore.url = `http://127.0.0.1:${httpServer.address().port}`;
  });

  afterEach(stopServer);

  return mockStore;
}
