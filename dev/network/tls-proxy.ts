import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { connect, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { createServer } from 'node:tls';
import forge from 'node-forge';

/** Terminates TLS on loopback with a self-signed certificate, as `tailscale serve` does with a real one. */
export interface TlsProxy {
  port: number;
  setTargetPort: (port: number) => void;
  close: () => void;
}

function createCredentials(): { key: string; cert: string } {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const key = String(privateKey.export({ type: 'pkcs1', format: 'pem' }));
  const signingKey = forge.pki.privateKeyFromPem(key);
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.setRsaPublicKey(signingKey.n, signingKey.e);
  certificate.setSubject([{ name: 'commonName', value: 'localhost' }]);
  certificate.setIssuer(certificate.subject.attributes);
  certificate.sign(signingKey, forge.md.sha256.create());
  return { key, cert: forge.pki.certificateToPem(certificate) };
}

export async function startTlsProxy(): Promise<TlsProxy> {
  let targetPort = 0;
  const server = createServer(createCredentials(), (socket) => {
    pipeline(socket, connect(targetPort, '127.0.0.1'), socket).catch(() => socket.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    setTargetPort: (port) => void (targetPort = port),
    close: () => void server.close(),
  };
}
