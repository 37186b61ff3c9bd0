import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export interface DevServer {
  url: string;
  stop: () => Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Serves the dev entry as `npm run dev` does, on a free port and without opening a browser. */
export async function startDevServer(extraArguments: string[] = []): Promise<DevServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const cliArguments = ['start', 'dev', '--offline', '--port', String(port), ...extraArguments];
  const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    env: {
      ...process.env,
      CI: '1',
      // Otherwise the server downloads the debugger's desktop shell.
      EXPO_UNSTABLE_HEADLESS: '1',
      NODE_ENV: extraArguments.includes('--no-dev') ? 'production' : 'development',
    },
  });
  const exit = once(server, 'exit');

  let output = '';
  await new Promise<void>((resolve, reject) => {
    for (const stream of [server.stdout, server.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        output += chunk.toString();
        if (output.includes(url)) resolve();
      });
    }
    server.on('exit', (code) =>
      reject(new Error(`expo start exited with code ${code}:\n${output}`)),
    );
  });

  return {
    url,
    async stop() {
      server.kill();
      await exit;
    },
  };
}
