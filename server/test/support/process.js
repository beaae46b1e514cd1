import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a server's script on a free loopback port. Rejects with its output if it ends instead. */
export async function startProcess(script, env) {
  const child = spawn(process.execPath, [script], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', TRUST_PROXY: '', ...env },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';

  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        const address = text.match(/http:\/\/127\.0\.0\.1:\d+/);
        if (address) resolve(address[0]);
      });
    }
    exitCode.then((code) => reject(Object.assign(new Error(output), { exitCode: code })));
  });

  return {
    url,
    output: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
