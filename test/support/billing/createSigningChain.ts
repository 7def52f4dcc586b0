import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { KJUR } from 'jsrsasign';

// The extensions that Apple's library requires on the leaf and on the intermediate certificate.
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const ASN1_NULL = '0500';

export interface SigningChain {
  /** Base64 DER. */
  rootCertificate: string;
  signPayload: (payload: object) => string;
}

type Extension = { extname: string; cA?: boolean; extn?: string };

interface Subject {
  name: string;
  publicKey: string;
  privateKey: string;
}

export function generateKeyPair(): { publicKey: string; privateKey: string } {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate(subject: Subject, issuer: Subject, extensions: Extension[]): string {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${subject.name}` },
    issuer: { str: `/CN=${issuer.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw.toString('base64');
}

export function encodeJwsPart(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Three new P-256 certificates that have the form of Apple's signing chain. */
export function createSigningChain(): SigningChain {
  const root = { name: 'Test Root', ...generateKeyPair() };
  const intermediate = { name: 'Test Intermediate', ...generateKeyPair() };
  const leaf = { name: 'Test Leaf', ...generateKeyPair() };
  const authority = { extname: 'basicConstraints', cA: true };

  const rootCertificate = issueCertificate(root, root, [authority]);
  const x5c = [
    issueCertificate(leaf, intermediate, [{ extname: LEAF_OID, extn: ASN1_NULL }]),
    issueCertificate(intermediate, root, [
      authority,
      { extname: INTERMEDIATE_OID, extn: ASN1_NULL },
    ]),
    rootCertificate,
  ];

  return {
    rootCertificate,
    signPayload(payload) {
      const content = `${encodeJwsPart({ alg: 'ES256', x5c })}.${encodeJwsPart(payload)}`;
      const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' } as const;
      return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
    },
  };
}
